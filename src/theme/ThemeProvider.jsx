import {createContext, useContext} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {darkColors, inverseColors, lightColors} from './colors';
import {fonts, radii, shadows, spacing, touchTargets, typography} from './tokens';

const tokens = {fonts, radii, shadows, spacing, touchTargets, typography};
const lightTheme = {...tokens, isDark: false, colors: lightColors};
const darkTheme = {...tokens, isDark: true, colors: darkColors};
const inverseTheme = {...tokens, isDark: true, colors: inverseColors};

const ThemeContext = createContext(lightTheme);

/** Provides the light or dark tokens and status bar, following the system setting. */
export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

/** Provides the tokens for content on an ink card or an instrument page, in either theme. */
export function InverseTheme({children}) {
  const theme = useTheme();
  return <ThemeContext value={theme.isDark ? theme : inverseTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, created once per theme. */
export function createStyleHook(createStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}

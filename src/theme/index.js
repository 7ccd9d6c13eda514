export {createStyleHook, InverseTheme, ThemeProvider, useTheme} from './ThemeProvider';

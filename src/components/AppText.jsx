import {Text} from 'react-native';
import {useTheme} from '../theme';

const LARGE_VARIANTS = new Set(['display', 'title', 'figure', 'figureSmall', 'heading', 'tiny']);

/** Text in a typography `variant`. `color` is a key of the theme's colors. */
export function AppText({variant = 'body', color = 'text', style, ...textProps}) {
  const {typography, colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.3 : 2}
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

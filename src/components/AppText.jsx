import {Text} from 'react-native';
import {useTheme} from '../theme';

const LARGE_VARIANTS = new Set(['display', 'title', 'figure', 'figureSmall', 'heading', 'tiny']);

/**
 * `adjustsFontSizeToFit` does not scale a line height, so text in a frame that is rounded down by a
 * fraction of a point would shrink to the minimum size. This keeps the height without setting one.
 */
function createShrinkableStyle({lineHeight, ...fontStyle}) {
  return {...fontStyle, minHeight: lineHeight, includeFontPadding: false};
}

/** Text in a typography `variant`. `color` is a key of the theme's colors. */
export function AppText({variant = 'body', color = 'text', style, ...textProps}) {
  const {typography, colors} = useTheme();
  const variantStyle = textProps.adjustsFontSizeToFit
    ? createShrinkableStyle(typography[variant])
    : typography[variant];

  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.3 : 2}
      style={[variantStyle, {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

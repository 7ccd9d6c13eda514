import {StyleSheet} from 'react-native';
import {useTheme} from '../theme';
import {getControlVariant} from './controlVariants';
import {Touchable} from './Touchable';

/**
 * A round button. `label` is its accessible name, `variant` and `size` are as for Button, and
 * `color` is a key of the theme's colors that overrides the icon's.
 */
export function IconButton({
  icon: Icon,
  label,
  variant = 'floating',
  size = 'small',
  color,
  isFilled = false,
  style,
  children,
  ...touchableProps
}) {
  const theme = useTheme();
  const controlVariant = getControlVariant(theme, variant);
  const diameter = theme.touchTargets[size];
  const iconColor = theme.colors[color ?? controlVariant.color];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        {width: diameter, height: diameter, borderRadius: diameter / 2},
        controlVariant.style,
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        size={size === 'small' ? 20 : 24}
        color={iconColor}
        fill={isFilled ? iconColor : 'none'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center', justifyContent: 'center'}});

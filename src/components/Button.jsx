import {ActivityIndicator} from 'react-native';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';
import {getControlVariant} from './controlVariants';
import {Touchable} from './Touchable';

/**
 * A pill button.
 *
 * @param {object} props
 * @param {'primary'|'secondary'|'floating'|'ink'|'danger'|'plain'} [props.variant]
 * @param {'small'|'medium'|'glove'} [props.size] 44, 56 or 64 points high.
 * @param {React.ComponentType} [props.icon] A Lucide icon.
 */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const theme = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {style: variantStyle, color} = getControlVariant(theme, variant);
  const isCompact = size === 'small' || isNarrow;

  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isNarrow && styles.narrow,
        {minHeight: theme.touchTargets[size]},
        variantStyle,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={theme.colors[color]} /> : null}
      {Icon && !isBusy ? (
        <Icon size={isCompact ? 18 : 20} color={theme.colors[color]} style={styles.icon} />
      ) : null}
      <AppText variant={isCompact ? 'bodyStrong' : 'rowTitle'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({radii, spacing}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  narrow: {paddingHorizontal: spacing.md, gap: spacing.xs + 2},
  icon: {flexShrink: 0},
  label: {flexShrink: 1, textAlign: 'center'},
}));

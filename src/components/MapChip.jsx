import {View} from 'react-native';
import {createStyleHook, useTheme} from '../theme';
import {AppText} from './AppText';

/** An ink pill over a map, with a Lucide `icon` and a `text`. `label` is its accessible name. */
export function MapChip({icon: Icon, text, label}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Icon size={18} color={colors.white} />
      <AppText variant="bodyStrong" color="white" aria-label={label} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({colors, isDark, radii, shadows, spacing, touchTargets}) => ({
  chip: {
    flexShrink: 1,
    minHeight: touchTargets.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    // The night map is as dark as the ink.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    ...shadows.floating,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));

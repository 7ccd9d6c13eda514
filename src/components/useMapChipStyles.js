import {createStyleHook} from '../theme';

/** The styles of an ink pill over a map, and of its text. */
export const useMapChipStyles = createStyleHook(
  ({colors, isDark, radii, shadows, spacing, touchTargets}) => ({
    chip: {
      flexShrink: 1,
      minHeight: touchTargets.small,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.ink,
      // The night map has no contrast with this background.
      borderWidth: isDark ? 1 : 0,
      borderColor: colors.border,
      ...shadows.floating,
    },
    text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  }),
);

import {createStyleHook} from '../theme';

/** The styles of a list row that has a thumbnail beside its texts and a last line of figures. */
export const useRowStyles = createStyleHook(({colors, radii, shadows, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  texts: {flex: 1, gap: 2, paddingVertical: spacing.xs},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
  duration: {flexGrow: 1},
}));

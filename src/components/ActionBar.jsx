import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../theme';

/** A row of buttons fixed at the bottom of a page, clear of the home indicator. */
export function ActionBar({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 12)}]}>{children}</View>;
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.inset,
    backgroundColor: colors.card,
  },
}));

import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';
import {BackButton} from './BackButton';

/** A back button and a title below the status bar, with `children` as actions at the right. */
export function ScreenHeader({title, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.row, {marginTop: insets.top}]}>
      <BackButton />
      <AppText role="heading" variant="rowTitle" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
}));

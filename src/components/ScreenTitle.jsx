import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsNarrowWindow} from '../hooks/useIsNarrowWindow';
import {createStyleHook} from '../theme';
import {AppText} from './AppText';

/** A tab's large title below the status bar, with `children` as actions at its right. */
export function ScreenTitle({title, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.row, {marginTop: insets.top}]}>
      <AppText
        role="heading"
        variant={isNarrow ? 'heading' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1, minWidth: 0},
}));

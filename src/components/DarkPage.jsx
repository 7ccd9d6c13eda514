import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, InverseTheme} from '../theme';
import {FocusedStatusBar} from './FocusedStatusBar';

/** A full-screen dark page, inside the safe area, for pictures. */
export function DarkPage({children}) {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <InverseTheme>
      <FocusedStatusBar />
      <View style={[styles.page, {paddingTop: top, paddingBottom: bottom}]}>{children}</View>
    </InverseTheme>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.instrumentPage},
}));

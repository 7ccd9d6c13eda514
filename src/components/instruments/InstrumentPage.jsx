import {useBottomTabBarHeight} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {createStyleHook, InverseTheme} from '../../theme';
import {FocusedStatusBar} from '../FocusedStatusBar';
import {ScreenHeader} from '../ScreenHeader';

/** The dark page of a tool. `backdrop` fills the whole screen behind the header and `children`. */
export function InstrumentPage({title, headerAction, backdrop, children}) {
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  useKeepAwake();

  return (
    <InverseTheme>
      <View style={[styles.page, {paddingBottom: tabBarHeight}]}>
        <FocusedStatusBar />
        {backdrop}
        <ScreenHeader title={title}>{headerAction}</ScreenHeader>
        {children}
      </View>
    </InverseTheme>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.instrumentPage},
}));

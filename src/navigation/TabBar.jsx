import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {RecordingBar} from '../components/RecordingBar';
import {SledMark} from '../components/SledMark';
import {Touchable} from '../components/Touchable';
import {useServices} from '../services/ServicesContext';
import {createStyleHook, InverseTheme, useTheme} from '../theme';
import {ROUTES} from './routes';

const TABS = {
  [ROUTES.runs]: {icon: SledMark, labelKey: 'common.tabs.runs'},
  [ROUTES.map]: {icon: MapIcon, labelKey: 'common.tabs.map'},
  [ROUTES.toolsTab]: {icon: Compass, labelKey: 'common.tabs.tools'},
  [ROUTES.tracks]: {icon: Route, labelKey: 'common.tabs.tracks'},
};

/** The blurred tab bar. The height that it reports includes the bar of an open recording. */
export function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  const {views} = useServices();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function handlePress(route, isSelected) {
    const event = navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={styles.dock} onLayout={({nativeEvent}) => reportHeight(nativeEvent.layout.height)}>
      <RecordingBar />
      <View>
        <views.BlurView style={StyleSheet.absoluteFill} />
        <InverseTheme>
          <View role="tablist" style={[styles.tabs, {paddingBottom: insets.bottom}]}>
            {state.routes.map((route, index) => (
              <Tab
                key={route.key}
                {...TABS[route.name]}
                isSelected={index === state.index}
                onPress={() => handlePress(route, index === state.index)}
              />
            ))}
          </View>
        </InverseTheme>
      </View>
    </View>
  );
}

function Tab({icon: Icon, labelKey, isSelected, onPress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';

  return (
    <Touchable role="tab" aria-selected={isSelected} style={styles.tab} onPress={onPress}>
      <Icon size={24} color={colors[color]} />
      <AppText variant="tiny" color={color} numberOfLines={1}>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors, spacing, touchTargets}) => ({
  dock: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
  tabs: {flexDirection: 'row', paddingHorizontal: spacing.sm, backgroundColor: colors.tabBar},
  tab: {
    flex: 1,
    minHeight: touchTargets.medium,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.xs,
  },
}));

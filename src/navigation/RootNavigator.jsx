import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {ForegroundKeepAwake} from '../components/ForegroundKeepAwake';
import {SheetHost} from '../components/SheetHost';
import {CameraScreen} from '../screens/Camera/CameraScreen';
import {NavigationScreen} from '../screens/Navigation/NavigationScreen';
import {PhotoScreen} from '../screens/Photo/PhotoScreen';
import {RecordingScreen} from '../screens/Recording/RecordingScreen';
import {RunDetailScreen} from '../screens/RunDetail/RunDetailScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {TrackDetailScreen} from '../screens/TrackDetail/TrackDetailScreen';
import {TrackMapScreen} from '../screens/TrackMap/TrackMapScreen';
import {useTheme} from '../theme';
import {IncomingFileHandler} from './IncomingFileHandler';
import {ROUTES} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();
// From iOS 26, a swipe anywhere goes back by default, which would compete with scrubbing a profile.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};
const SLIDE_UP = {animation: 'slide_from_bottom'};
// A swipe from the edge pans the map on these screens; it must not leave them.
const FULL_SCREEN_MAP = {...SLIDE_UP, gestureEnabled: false};

function createNavigationTheme({colors, isDark}) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {...baseTheme, colors: {...baseTheme.colors, background: colors.page}};
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <SheetHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
          <Stack.Screen name={ROUTES.runDetail} component={RunDetailScreen} />
          <Stack.Screen name={ROUTES.trackDetail} component={TrackDetailScreen} />
          <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
          <Stack.Group screenOptions={FULL_SCREEN_MAP}>
            <Stack.Screen name={ROUTES.navigation} component={NavigationScreen} />
            <Stack.Screen name={ROUTES.recording} component={RecordingScreen} />
            <Stack.Screen name={ROUTES.trackMap} component={TrackMapScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={SLIDE_UP}>
            <Stack.Screen name={ROUTES.camera} component={CameraScreen} />
            <Stack.Screen name={ROUTES.photo} component={PhotoScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <IncomingFileHandler />
        <ForegroundKeepAwake />
      </SheetHost>
    </NavigationContainer>
  );
}

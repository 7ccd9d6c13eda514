import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AltimeterScreen} from '../screens/Altimeter/AltimeterScreen';
import {CompassScreen} from '../screens/Compass/CompassScreen';
import {EmergencyScreen} from '../screens/Emergency/EmergencyScreen';
import {PeakFinderScreen} from '../screens/PeakFinder/PeakFinderScreen';
import {SlopeMeterScreen} from '../screens/SlopeMeter/SlopeMeterScreen';
import {ToolsScreen} from '../screens/Tools/ToolsScreen';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

export function ToolsNavigator() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name={ROUTES.tools} component={ToolsScreen} />
      <Stack.Screen name={ROUTES.altimeter} component={AltimeterScreen} />
      <Stack.Screen name={ROUTES.compass} component={CompassScreen} />
      <Stack.Screen
        name={ROUTES.peakFinder}
        component={PeakFinderScreen}
        // A horizontal drag corrects the alignment here; it must not leave the screen.
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name={ROUTES.slopeMeter} component={SlopeMeterScreen} />
      <Stack.Screen name={ROUTES.emergency} component={EmergencyScreen} />
    </Stack.Navigator>
  );
}

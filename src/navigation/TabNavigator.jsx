import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {MapScreen} from '../screens/Map/MapScreen';
import {RunsScreen} from '../screens/Runs/RunsScreen';
import {TracksScreen} from '../screens/Tracks/TracksScreen';
import {ROUTES} from './routes';
import {TabBar} from './TabBar';
import {ToolsNavigator} from './ToolsNavigator';

const Tabs = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name={ROUTES.runs} component={RunsScreen} />
      <Tabs.Screen name={ROUTES.map} component={MapScreen} />
      <Tabs.Screen name={ROUTES.toolsTab} component={ToolsNavigator} />
      <Tabs.Screen name={ROUTES.tracks} component={TracksScreen} />
    </Tabs.Navigator>
  );
}

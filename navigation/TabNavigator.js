import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { defineLazyComponent } from '../components/common/defineLazyComponent';
import TodayScreen from '../screens/TodayScreen';
import TabBar from './TabBar';

const SettingsScreen = defineLazyComponent(
  () => import('../screens/SettingsScreen'),
);

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Today" component={TodayScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default TabNavigator;

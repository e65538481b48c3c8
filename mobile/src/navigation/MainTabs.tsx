import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { GuidanceBar } from '../screens/guidance/GuidanceBar';
import { MapScreen } from '../screens/map/MapScreen';
import { MyRoutesScreen } from '../screens/my-routes/MyRoutesScreen';
import { RecordingBar } from '../screens/recording/RecordingBar';
import type { TabParams } from '../screens/screenParams';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ToursScreen } from '../screens/tours/ToursScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <GuidanceBar />
      <RecordingBar />
      <TabBar {...props} />
    </>
  );
}

export function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Tours" component={ToursScreen} />
      <Tabs.Screen name="MyRoutes" component={MyRoutesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

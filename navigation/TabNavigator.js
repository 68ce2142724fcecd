import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import MainTabBar from '../components/MainTabBar';
import MemberListeners from '../components/MemberListeners';
import ScheduleReminders from '../components/schedule/ScheduleReminders';
import FollowingScreen from '../screens/following/FollowingScreen';
import MapScreen from '../screens/map/MapScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ScheduleScreen from '../screens/schedule/ScheduleScreen';

const Tab = createBottomTabNavigator();

function renderTabBar({ state, navigation }) {
  return <MainTabBar selectedName={state.routes[state.index].name} onSelect={navigation.navigate} />;
}

export default function TabNavigator() {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Schedule" component={ScheduleScreen} />
        <Tab.Screen name="Following" component={FollowingScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <MemberListeners />
      <ScheduleReminders />
    </>
  );
}

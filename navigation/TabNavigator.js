import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import GoLiveTabButton from '../components/live/GoLiveTabButton';
import MemberListeners from '../components/MemberListeners';
import ScheduleReminders from '../components/schedule/ScheduleReminders';
import TabBar from '../components/ui/TabBar';
import FollowingScreen from '../screens/following/FollowingScreen';
import MapScreen from '../screens/map/MapScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ScheduleScreen from '../screens/schedule/ScheduleScreen';

const Tab = createBottomTabNavigator();

const TAB_ICONS = { Map: 'map', Schedule: 'calendar', Following: 'heart', Profile: 'person' };

function renderTabBar({ state, navigation }) {
  const tabs = state.routes.map(({ key, name }, index) => ({
    key,
    label: name,
    icon: TAB_ICONS[name],
    isSelected: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} centerAction={<GoLiveTabButton />} />;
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

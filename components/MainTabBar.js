import GoLiveTabButton from './live/GoLiveTabButton';
import TabBar from './ui/TabBar';

const TAB_ICONS = { Map: 'map', Schedule: 'calendar', Following: 'heart', Profile: 'person' };

/** The app's tabs. `onSelect` receives a tab's route name, and Go Live preselects `businessId`. */
export default function MainTabBar({ selectedName, businessId, onSelect }) {
  const tabs = Object.entries(TAB_ICONS).map(([name, icon]) => ({
    key: name,
    label: name,
    icon,
    isSelected: name === selectedName,
    onPress: () => onSelect(name),
  }));
  return <TabBar tabs={tabs} centerAction={<GoLiveTabButton businessId={businessId} />} />;
}

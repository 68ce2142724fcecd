import Screen from '../../components/ui/Screen';

// TODO
export default function ProfileScreen() {
  return <Screen title="Profile" />;
}

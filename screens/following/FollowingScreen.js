import Screen from '../../components/ui/Screen';

// TODO
export default function FollowingScreen() {
  return <Screen title="Following" />;
}

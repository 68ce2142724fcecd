import Screen from '../../components/ui/Screen';

// TODO
export default function MapScreen() {
  return <Screen title="Map" />;
}

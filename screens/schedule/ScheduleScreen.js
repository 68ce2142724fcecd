import Screen from '../../components/ui/Screen';

// TODO
export default function ScheduleScreen() {
  return <Screen title="Schedule" />;
}

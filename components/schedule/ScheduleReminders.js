import MemberListeners from '../MemberListeners';

// TODO
export default function ScheduleReminders() {
  return <MemberListeners />;
}

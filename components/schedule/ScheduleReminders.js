import { useReminderSync } from '../../hooks/useReminders';
import MemberListeners from '../MemberListeners';

export default function ScheduleReminders() {
  useReminderSync();
  return <MemberListeners />;
}

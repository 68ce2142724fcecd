import { useReminderSync } from '../../hooks/useReminders';

export default function ScheduleReminders() {
  useReminderSync();
  return null;
}

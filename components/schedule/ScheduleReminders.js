// TODO
export default function ScheduleReminders() {
  return null;
}

/** Makes the system's local notifications match a `planReminders` result. Scheduling an ID again replaces it. */
export async function applyReminderPlan(notifications, { pending, overdueIds }) {
  const keptIds = new Set([...pending.map(({ id }) => id), ...overdueIds]);
  const scheduledIds = await notifications.listScheduledIds();
  await Promise.all(scheduledIds.filter((id) => !keptIds.has(id)).map((id) => notifications.cancel(id)));
  await Promise.all(pending.map((reminder) => notifications.schedule(reminder)));
}

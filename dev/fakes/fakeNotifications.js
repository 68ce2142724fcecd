import { createFakePermission } from './fakePermission.js';

export function createFakeNotifications({ permission = 'undetermined', promptAnswer } = {}) {
  const scheduled = new Map();
  return {
    ...createFakePermission(permission, promptAnswer),
    scheduled,
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: async (notification) => scheduled.set(notification.id, notification),
    cancel: async (id) => scheduled.delete(id),
  };
}

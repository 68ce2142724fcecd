import { createFakeCalendar } from './fakeCalendar.js';
import { createFakeClock } from './fakeClock.js';
import FakeDateTimePicker from './FakeDateTimePicker.js';
import { createFakeLocation } from './fakeLocation.js';
import { createFakeNetwork } from './fakeNetwork.js';
import { createFakeNotifications } from './fakeNotifications.js';
import { createFakePasskeys } from './fakePasskeys.js';
import { createFakePhotoPicker } from './fakePhotoPicker.js';

/** The fakes of `api/deviceAdapters.js` that the preview and the tests share. Each adds its own map. */
export function createFakeAdapters({ nowMs, isOnline, location, notifications } = {}) {
  return {
    DateTimePicker: FakeDateTimePicker,
    calendar: createFakeCalendar(),
    clock: createFakeClock(nowMs),
    createId: () => crypto.randomUUID(),
    location: createFakeLocation(location),
    network: createFakeNetwork(isOnline),
    notifications: createFakeNotifications(notifications),
    passkeys: createFakePasskeys(),
    photoPicker: createFakePhotoPicker(),
  };
}

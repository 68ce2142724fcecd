// The package's newer form API starts from a calendar object, which takes read access on Android.
// This one opens the system's form with no permission on Android and on iOS 17 or later.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestFormAccess() {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !needsPermission || (await Calendar.requestCalendarPermissionsAsync()).granted;
}

export const calendar = {
  /** Opens the system's form. Resolves to 'saved', 'closed' or 'denied'. Android never reports 'saved'. */
  async addEvent({ title, startMs, endMs, timezone, location, notes }) {
    if (!(await requestFormAccess())) return 'denied';
    const { action } = await Calendar.createEventInCalendarAsync({
      title,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
      timeZone: timezone,
      location,
      notes,
    });
    return action === Calendar.CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};

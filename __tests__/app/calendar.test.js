import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../api/calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const ENTRY = { title: 'Trivia', startMs: 1000, endMs: 2000, timezone: 'America/Chicago' };

function setIosVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

test('iOS 17 opens the form without asking for permission', async () => {
  setIosVersion('17.0');

  expect(await calendar.addEvent(ENTRY)).toBe('saved');
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('iOS 16 does not open the form when permission is refused', async () => {
  setIosVersion('16.4');

  expect(await calendar.addEvent(ENTRY)).toBe('denied');
  expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
});

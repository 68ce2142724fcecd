import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../../services/queryClient';
import { getCacheKey, startCachePersistence } from '../../services/queryPersistence';

const USER_ID = 'member';
const SCHEDULE_KEY = ['savedEvents', USER_ID];
const SCHEDULE = [{ title: 'Brass band', startMs: 1800000000000 }];

const sessions = [];

beforeEach(() => AsyncStorage.clear());

afterEach(() => {
  jest.useRealTimers().restoreAllMocks();
  for (const { queryClient, persistence } of sessions.splice(0)) {
    persistence.stop();
    persistence.clear();
    queryClient.clear();
  }
});

async function startSession(initialData = []) {
  const queryClient = createQueryClient({ captureError() {} });
  initialData.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  const persistence = startCachePersistence(queryClient, USER_ID);
  sessions.push({ queryClient, persistence });
  await persistence.restorePromise;
  return queryClient;
}

/** Persists the Schedule and `otherData`, and resolves to the stored text. */
async function persistSchedule(otherData = []) {
  await startSession([[SCHEDULE_KEY, SCHEDULE], ...otherData]);
  await waitFor(async () => expect(await AsyncStorage.getItem(getCacheKey(USER_ID))).toContain('Brass band'));
  return AsyncStorage.getItem(getCacheKey(USER_ID));
}

const LARGE_MAP = Array.from({ length: 30 }, (_, index) => [['mapBusinesses', index], '🦞'.repeat(25000)]);

test('what is persisted stays under 1.5 MB', async () => {
  expect(Buffer.byteLength(await persistSchedule(LARGE_MAP))).toBeLessThan(1_500_000);
});

test('the Schedule survives when the map exceeds the limit', async () => {
  await persistSchedule(LARGE_MAP);
  expect((await startSession()).getQueryData(SCHEDULE_KEY)).toEqual(SCHEDULE);
});

test('a Schedule that exceeds the limit by itself keeps its earliest events', async () => {
  await persistSchedule([[SCHEDULE_KEY, [...SCHEDULE, ...Array(2000).fill({ title: 'a'.repeat(1000) })]]]);
  expect((await startSession()).getQueryData(SCHEDULE_KEY)[0]).toEqual(SCHEDULE[0]);
});

test('another account’s queries are not persisted', async () => {
  expect(await persistSchedule([[['follows', 'other'], 'private']])).not.toContain('private');
});

test('a query outside the allowlist is not persisted', async () => {
  expect(await persistSchedule([[['proof', USER_ID], 'private']])).not.toContain('private');
});

test('an opened event survives a restart', async () => {
  await persistSchedule([[['event', 'trivia'], { description: 'Teams of six' }]]);
  expect((await startSession()).getQueryData(['event', 'trivia'])).toEqual({ description: 'Teams of six' });
});

describe('signing out', () => {
  function signOut() {
    const { persistence } = sessions.at(-1);
    persistence.stop();
    return persistence.clear();
  }

  test('discards a write that was waiting for the throttle', async () => {
    jest.useFakeTimers();
    const queryClient = await startSession();
    queryClient.setQueryData(SCHEDULE_KEY, SCHEDULE);

    await signOut();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await AsyncStorage.getItem(getCacheKey(USER_ID))).toBeNull();
  });

  test.each(['business', 'event'])('removes a hidden %s that the account could read', async (resource) => {
    const queryClient = await startSession([[[resource, 'id'], { hidden: true }]]);
    await signOut();
    expect(queryClient.getQueryData([resource, 'id'])).toBeUndefined();
  });

  test('keeps a visible business', async () => {
    const queryClient = await startSession([[['business', 'id'], { hidden: false }]]);
    await signOut();
    expect(queryClient.getQueryData(['business', 'id'])).toBeDefined();
  });
});

test('a cache of another version is discarded', async () => {
  const stored = JSON.parse(await persistSchedule());
  await AsyncStorage.setItem(getCacheKey(USER_ID), JSON.stringify({ ...stored, buster: '0' }));
  expect((await startSession()).getQueryData(SCHEDULE_KEY)).toBeUndefined();
});

test.each([
  ['truncated JSON', '{"clientState":{"quer'],
  ['JSON of another shape', '{"timestamp":1,"buster":"1","clientState":{"queries":7}}'],
])('a corrupt cache (%s) is replaced by a working one', async (description, storedText) => {
  // The library logs the error that it recovers from.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.setItem(getCacheKey(USER_ID), storedText);

  await persistSchedule();

  expect((await startSession()).getQueryData(SCHEDULE_KEY)).toEqual(SCHEDULE);
});

import { onSnapshot } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from '../../services/listeners';
import { REQUEST_TIMEOUT_MS } from '../../services/requests';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => () => {}) }));

const observer = { onData: jest.fn(), onError: jest.fn() };

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.clearAllTimers());

function emitSnapshot({ fromCache, hasPendingWrites = false, docs = [] }) {
  onSnapshot.mock.lastCall[2]({ metadata: { fromCache, hasPendingWrites }, docs });
}

function emitError(code) {
  onSnapshot.mock.lastCall[3]({ code });
}

test('a cached snapshot before the first server answer is ignored', () => {
  subscribeToQuery({}, observer);
  emitSnapshot({ fromCache: true });
  expect(observer.onData).not.toHaveBeenCalled();
});

test('no server answer within the timeout is an error', () => {
  subscribeToQuery({}, observer);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  expect(observer.onError).toHaveBeenCalledWith(expect.objectContaining({ name: 'TimeoutError' }));
});

test('a connection that comes back within the timeout is no error', () => {
  subscribeToQuery({}, observer);
  emitSnapshot({ fromCache: true });
  emitSnapshot({ fromCache: false });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  expect(observer.onError).not.toHaveBeenCalled();
});

test('a failed listener restarts and delivers data again', () => {
  subscribeToQuery({}, observer);
  emitError('internal');
  jest.advanceTimersByTime(1000);
  emitSnapshot({ fromCache: false });
  expect(onSnapshot).toHaveBeenCalledTimes(2);
  expect(observer.onData).toHaveBeenCalledWith([]);
});

test('a listener that fails during a pending write returns to the confirmed data', () => {
  subscribeToQuery({}, observer);
  emitSnapshot({ fromCache: false });
  emitSnapshot({ fromCache: false, hasPendingWrites: true, docs: [{ id: 'pending', data: () => ({}) }] });
  emitError('permission-denied');
  expect(observer.onData).toHaveBeenLastCalledWith([]);
});

test('a listener that was unsubscribed does not restart', () => {
  const unsubscribe = subscribeToQuery({}, observer);
  emitError('internal');
  unsubscribe();
  jest.runAllTimers();
  expect(onSnapshot).toHaveBeenCalledTimes(1);
});

test('a document that the rules hide is null', () => {
  subscribeToDocument({}, observer);
  emitError('permission-denied');
  expect(observer.onData).toHaveBeenCalledWith(null);
});

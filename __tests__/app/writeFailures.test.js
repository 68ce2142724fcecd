import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import { useBlockToggle } from '../../hooks/useBlocks';
import { useGoLive } from '../../hooks/useGoLive';
import { useSaveSpecial } from '../../hooks/useItemWrites';
import usePhotoUploads from '../../hooks/usePhotoUploads';
import { UPLOAD_TIMEOUT_MS } from '../../services/photoService';
import { createQueryClient } from '../../services/queryClient';
import { setUserId } from '../../stores/sessionStore';
import { getErrorMessage } from '../../utils/errors';
import { buildBusiness, buildSpecial } from '../support/mapModels';

// Receives each batch and each callable's input, in place of the server.
const mockSendRequest = jest.fn();

jest.mock('firebase/functions', () => ({ httpsCallable: () => mockSendRequest }));
jest.mock('firebase/firestore', () => ({
  doc: (firestore, ...segments) => segments.join('/'),
  serverTimestamp: () => 'server time',
  waitForPendingWrites: () => new Promise(() => {}),
  writeBatch() {
    const writes = [];
    const addWrite = (...write) => {
      writes.push(write);
      return batch;
    };
    const batch = { set: addWrite, delete: addWrite, commit: () => mockSendRequest(writes) };
    return batch;
  },
}));
jest.mock('../../hooks/useToast', () => () => () => {});

const business = buildBusiness();

// Each hook returns `{ send, error, isPending }`, and a form's also `isUnconfirmed`. A second `send` is the user's retry.

function useDirectToggle() {
  const { toggle, error, isOn } = useBlockToggle(business);
  return { send: toggle, error, isPending: isOn };
}

function useDirectForm() {
  const mutation = useSaveSpecial({ business, collectionName: 'specials', item: null });
  return { ...mutation, send: () => mutation.mutate(buildSpecial()) };
}

function useCallable() {
  const mutation = useGoLive(business);
  return { ...mutation, send: () => mutation.mutate({ message: 'Patio is open', durationMinutes: 60 }) };
}

function useUpload() {
  const queue = usePhotoUploads({ businessId: business.id, purpose: 'gallery', listedPaths: [] });
  const [upload] = queue.uploads;
  return {
    send: upload ? queue.retryFailed : () => queue.addPhotos([{ uri: 'photo.jpg', base64: 'bytes' }]),
    error: upload?.error,
    isPending: Boolean(queue.activeUpload),
    isUnconfirmed: queue.isUnconfirmed,
  };
}

const FORM_WRITE_KINDS = [
  ['a direct form', useDirectForm],
  ['a callable', useCallable],
  ['an upload', useUpload],
];

const WRITE_KINDS = [['a direct toggle', useDirectToggle], ...FORM_WRITE_KINDS];

const FAILURES = [
  ['a lost connection', () => Promise.reject({ code: 'unavailable' }), /Check your connection/],
  ['a timeout', () => new Promise(() => {}), /taking too long/],
  ['a refusal', () => Promise.reject({ code: 'permission-denied' }), /wasn’t allowed/],
];

function renderWrite(useWriteKind) {
  const queryClient = createQueryClient({ captureError() {} });
  const wrapper = ({ children }) => (
    <DependenciesContext value={{ firebase: {}, createId: randomUUID }}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>{children}</NavigationContainer>
      </QueryClientProvider>
    </DependenciesContext>
  );
  return renderHook(useWriteKind, { wrapper }).result;
}

async function sendAndSettle(result) {
  await act(async () => result.current.send());
  await act(() => jest.advanceTimersByTimeAsync(2 * UPLOAD_TIMEOUT_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  setUserId('member');
});

afterEach(() => jest.clearAllTimers());

describe.each(WRITE_KINDS)('%s', (kind, useWriteKind) => {
  describe.each(FAILURES)('after %s', (failure, respond, expectedMessage) => {
    beforeEach(() => mockSendRequest.mockReset().mockImplementation(respond));

    test('stops waiting and says why', async () => {
      const result = renderWrite(useWriteKind);

      await sendAndSettle(result);

      expect(result.current.isPending).toBe(false);
      expect(getErrorMessage(result.current.error)).toMatch(expectedMessage);
    });

    test('retries with the same content and IDs', async () => {
      const result = renderWrite(useWriteKind);

      await sendAndSettle(result);
      await sendAndSettle(result);

      const [firstRequest, retryRequest] = mockSendRequest.mock.calls;
      expect(retryRequest).toEqual(firstRequest);
      expect(mockSendRequest).toHaveBeenCalledTimes(2);
    });
  });
});

describe.each(FORM_WRITE_KINDS)('the outcome of %s', (kind, useWriteKind) => {
  test('is unconfirmed after a timeout', async () => {
    mockSendRequest.mockReset().mockReturnValue(new Promise(() => {}));
    const result = renderWrite(useWriteKind);

    await sendAndSettle(result);

    expect(result.current.isUnconfirmed).toBe(true);
  });

  test('is known after a refusal', async () => {
    mockSendRequest.mockReset().mockRejectedValue({ code: 'permission-denied' });
    const result = renderWrite(useWriteKind);

    await sendAndSettle(result);

    expect(result.current.isUnconfirmed).toBe(false);
  });
});

test('a timed-out write stays unconfirmed when its retry is refused', async () => {
  mockSendRequest
    .mockReset()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockRejectedValue({ code: 'permission-denied' });
  const result = renderWrite(useDirectForm);

  await sendAndSettle(result);
  await sendAndSettle(result);

  expect(result.current.isUnconfirmed).toBe(true);
});

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import useOptimisticToggle from '../../hooks/useOptimisticToggle';
import { applyTimeout, waitForQueuedWrites } from '../../services/requests';

jest.mock('../../hooks/useSession', () => ({ useRequireSignIn: () => (intent, action) => action('member') }));
jest.mock('../../services/requests', () => ({
  ...jest.requireActual('../../services/requests'),
  waitForQueuedWrites: jest.fn(),
}));

const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });

function Providers({ children }) {
  return (
    <DependenciesContext value={{}}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DependenciesContext>
  );
}

/** Turns a toggle on with a write that times out. `answerWrite(isAccepted)` is the server's late answer. */
async function renderTimedOutToggle() {
  let resolveAnswer;
  const answer = new Promise((resolve) => {
    resolveAnswer = resolve;
  });
  waitForQueuedWrites.mockReturnValue(answer);
  const turnOn = () => applyTimeout(answer, 20);
  const { result, rerender } = renderHook(
    ({ isStoredOn }) => useOptimisticToggle({ targetId: 'business', isStoredOn, turnOn }),
    { wrapper: Providers, initialProps: { isStoredOn: false } },
  );
  act(() => result.current.toggle());
  // Firestore's listeners show a queued write at once.
  rerender({ isStoredOn: true });
  await waitFor(() => expect(result.current.error?.name).toBe('TimeoutError'));

  async function answerWrite(isAccepted) {
    await act(async () => resolveAnswer());
    rerender({ isStoredOn: isAccepted });
  }
  return { result, answerWrite };
}

test('the timeout error clears when the queued write succeeds', async () => {
  const { result, answerWrite } = await renderTimedOutToggle();

  await answerWrite(true);

  expect(result.current).toMatchObject({ isOn: true, error: null });
});

test('the timeout error stays when the queued write is refused', async () => {
  const { result, answerWrite } = await renderTimedOutToggle();

  await answerWrite(false);

  expect(result.current).toMatchObject({ isOn: false, error: { name: 'TimeoutError' } });
});

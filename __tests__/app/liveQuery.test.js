import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ClockProvider } from '../../contexts/ClockContext';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import useLiveQuery from '../../hooks/useLiveQuery';
import { createQueryClient } from '../../services/queryClient';

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange(state)));
}

/** Returns the set of observers that are subscribed at any moment. */
function renderLiveQuery() {
  const observers = new Set();
  const dependencies = { clock: { getNowMs: Date.now } };
  const queryClient = createQueryClient({});

  function subscribe(firebase, observer) {
    observers.add(observer);
    return () => observers.delete(observer);
  }

  function Providers({ children }) {
    return (
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={queryClient}>
          <ClockProvider>{children}</ClockProvider>
        </QueryClientProvider>
      </DependenciesContext>
    );
  }

  renderHook(() => useLiveQuery({ queryKey: ['cities'], subscribe }), { wrapper: Providers });
  return observers;
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
});

test('a listener stops in the background', () => {
  const observers = renderLiveQuery();

  setAppState('background');

  expect(observers.size).toBe(0);
});

test('a listener starts again in the foreground', () => {
  const observers = renderLiveQuery();
  setAppState('background');

  setAppState('active');

  expect(observers.size).toBe(1);
});

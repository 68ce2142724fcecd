import { QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import SubmitButton from '../../components/ui/SubmitButton';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import useWrite from '../../hooks/useWrite';
import { createQueryClient } from '../../services/queryClient';
import { applyTimeout } from '../../services/requests';
import { press } from '../support/interactions';

const crashReporter = { captureError: jest.fn() };

afterEach(() => {
  onlineManager.setOnline(true);
  crashReporter.captureError.mockClear();
});

function SaveForm({ write }) {
  const mutation = useWrite(write, { gcTime: Infinity });
  return <SubmitButton label="Save" mutation={mutation} onPress={() => mutation.mutate()} />;
}

function renderForm(write) {
  render(
    <DependenciesContext value={{}}>
      <QueryClientProvider client={createQueryClient(crashReporter)}>
        <SaveForm write={write} />
      </QueryClientProvider>
    </DependenciesContext>,
  );
}

test('a write that never answers ends its spinner with a message', async () => {
  renderForm(() => applyTimeout(new Promise(() => {}), 20));

  await press('Save');

  await screen.findByText(/taking too long/);
  expect(screen.getByRole('button', { name: 'Save', busy: false })).toBeEnabled();
});

test('a refusal shows the server’s message', async () => {
  renderForm(() => Promise.reject({ code: 'functions/failed-precondition', details: { userMessage: 'Not today.' } }));

  await press('Save');

  expect(await screen.findByText('Not today.')).toBeOnTheScreen();
});

test('a failed write is reported', async () => {
  const error = { code: 'permission-denied' };
  renderForm(() => Promise.reject(error));

  await press('Save');

  await screen.findByRole('alert');
  expect(crashReporter.captureError).toHaveBeenCalledWith(error);
});

test('offline, the button is disabled and says why', () => {
  renderForm(() => {});

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import ErrorBoundary from '../../components/ErrorBoundary';
import AppText from '../../components/ui/AppText';
import { press } from '../support/interactions';

const renderError = new Error('Render failed');

function renderFailingChild() {
  const crashReporter = { captureError: jest.fn() };
  const state = { shouldThrow: true };
  function Child() {
    if (state.shouldThrow) throw renderError;
    return <AppText>Recovered</AppText>;
  }
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <Child />
    </ErrorBoundary>,
  );
  return { crashReporter, state };
}

afterEach(() => jest.restoreAllMocks());

test('a render error is reported', () => {
  expect(renderFailingChild().crashReporter.captureError).toHaveBeenCalledWith(renderError);
});

test('Reload renders the app again', async () => {
  renderFailingChild().state.shouldThrow = false;

  await press('Reload Flambeau');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { renderApp, seed } from '../support/renderApp';

test('pressing a tab selects it', async () => {
  await renderApp({ city: await seed.addCity() });

  await press('Schedule', 'tab');

  expect(await screen.findByRole('tab', { name: 'Schedule', selected: true })).toBeOnTheScreen();
});

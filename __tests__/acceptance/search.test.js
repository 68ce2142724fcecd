import { screen } from '@testing-library/react-native';
import { fillField, press } from '../support/interactions';
import { renderApp, seed } from '../support/renderApp';

test('acceptance 10: searching "Crawfish" returns the business with the tag "crawfish"', async () => {
  const city = await seed.addCity();
  await seed.addBusiness(city, { name: 'Bayou Boil Club', tags: ['crawfish'] });
  await seed.addBusiness(city, { name: 'Marlowe Coffee', tags: ['espresso'] });
  await renderApp({ city });

  await press('Search');
  await fillField('Search the city', 'Crawfish');

  expect(await screen.findByRole('button', { name: 'Bayou Boil Club' })).toBeOnTheScreen();
  expect(screen.queryByText('Marlowe Coffee')).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { createUniqueName, fillClaimantFields } from '../support/claims';
import { press } from '../support/interactions';
import { renderApp, seed } from '../support/renderApp';

test('acceptance 8: an approved claim opens the dashboard and removes Claim for other users', async () => {
  const city = await seed.addCity();
  const [business, claimant, moderator, otherMember] = await Promise.all([
    seed.addBusiness(city, { name: createUniqueName() }),
    seed.addUser(city),
    seed.addUser(city, { role: 'moderator' }),
    seed.addUser(city),
  ]);
  const businessRoute = ['Business', { businessId: business.id }];

  await renderApp({ city, user: claimant, route: businessRoute });
  await press('Claim this business');
  await fillClaimantFields();
  await press('Submit claim');
  expect(await screen.findByText('We’re reviewing your claim')).toBeOnTheScreen();

  await renderApp({ city, user: moderator, isAdminBuild: true });
  await press('Profile', 'tab');
  await press(/Moderation/);
  await press(new RegExp(business.name));
  expect(await screen.findByLabelText('Proof photo')).toBeOnTheScreen();
  await press('Approve');
  expect(await screen.findByText('Claim approved')).toBeOnTheScreen();

  await renderApp({ city, user: claimant });
  await press('Profile', 'tab');
  await press(new RegExp(business.name));
  expect(await screen.findByRole('heading', { name: 'Manage' })).toBeOnTheScreen();

  await renderApp({ city, user: otherMember, route: businessRoute });
  expect(await screen.findByRole('button', { name: 'Report this place' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim this business' })).not.toBeOnTheScreen();
});

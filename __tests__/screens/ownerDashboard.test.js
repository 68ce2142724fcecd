import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { addDays } from '../../functions/shared/cityTime';
import { MAX_CLOSED_DATE_COUNT } from '../../functions/shared/limits';
import { fillField, press, waitForRemoval } from '../support/interactions';
import { renderAsOwner, seedOwner, waitForBusiness } from '../support/ownerScreens';
import { firestore, renderApp, seed } from '../support/renderApp';
import { getDateAhead } from '../support/time';

// The date of the app's clock under `renderAsOwner`.
const TODAY = getDateAhead(1);

describe('dashboard', () => {
  test('switches between an owner’s businesses', async () => {
    const { city, owner } = await renderAsOwner('Dashboard');
    await seed.addBusiness(city, { owner, name: 'Blue Heron Room' });

    await press(/1 of your 2 businesses/);
    await press(/Blue Heron Room/);

    expect(await screen.findByRole('heading', { name: 'Blue Heron Room' })).toBeOnTheScreen();
  });

  test('leaves through its tab bar', async () => {
    await renderAsOwner('Dashboard');
    await screen.findByRole('button', { name: 'View public page' });

    await press('Schedule', 'tab');

    expect(await screen.findByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });

  test('opens the public page', async () => {
    await renderAsOwner('Dashboard');

    await press('View public page');

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('shows why the listing is hidden', async () => {
    await renderAsOwner('Dashboard', { fields: { hidden: true, hiddenReason: 'Duplicate listing' } });

    expect(await screen.findByText(/Duplicate listing/)).toBeOnTheScreen();
  });

  test('opens the contact page from a hidden listing', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderAsOwner('Dashboard', { fields: { hidden: true } });

    await press('Contact us', 'link');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/contact$/));
  });

  test('says that access ended, instead of showing the owner’s other business', async () => {
    const { city, owner, business } = await seedOwner();
    await renderApp({ city, user: owner, route: ['Dashboard'] });
    await screen.findByRole('heading', { name: business.name });
    await seed.addBusiness(city, { owner, name: 'Blue Heron Room' });

    await firestore.doc(`businesses/${business.id}`).update({ ownerIds: [], claimed: false });

    expect(await screen.findByText('You no longer manage this business')).toBeOnTheScreen();
  });
});

describe('Closed today', () => {
  test('takes one tap, and can be undone', async () => {
    const { business } = await renderAsOwner('Dashboard');

    await press('Closed today', 'switch');
    await waitForBusiness(business, { closedDates: [TODAY] });
    await press('Undo');

    await waitForBusiness(business, { closedDates: [] });
  });

  test('works when past dates fill the list', async () => {
    const closedDates = Array.from({ length: MAX_CLOSED_DATE_COUNT }, (_, index) => addDays(TODAY, -1 - index));
    const { business } = await renderAsOwner('Dashboard', { fields: { closedDates } });

    await press('Closed today', 'switch');

    await waitForBusiness(business, { closedDates: [TODAY] });
  });

  test('is disabled offline', async () => {
    const { app } = await renderAsOwner('Dashboard');
    await screen.findByRole('switch', { name: 'Closed today' });

    await app.setOnline(false);

    expect(screen.getByRole('switch', { name: 'Closed today' })).toBeDisabled();
  });
});

describe('co-owners', () => {
  test('a shared code makes another member a co-owner', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    const { city, business } = await renderAsOwner('CoOwners');
    await press('Invite a co-owner');
    await press('Share code');
    const [code] = share.mock.lastCall[0].message.match(/^\w{4}-\w{4}$/m);

    await renderApp({ city, user: await seed.addUser(city), route: ['JoinBusiness'] });
    await fillField('Invitation code', code);
    await press('Join');
    await press('Open the dashboard');

    expect(await screen.findByRole('heading', { name: business.name })).toBeOnTheScreen();
  });

  test('an unknown code shows an error and stays in its field', async () => {
    await renderAsOwner('JoinBusiness');

    await fillField('Invitation code', 'AAAA-AAAA');
    await press('Join');

    expect(await screen.findByText(/We don’t recognize that code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('AAAA-AAAA');
  });

  test('editing a refused code clears its error', async () => {
    await renderAsOwner('JoinBusiness');
    await fillField('Invitation code', 'AAAA-AAAA');
    await press('Join');
    await screen.findByText(/We don’t recognize that code/);

    await fillField('Invitation code', 'AAAA-AAAB');

    await waitForRemoval(/We don’t recognize that code/);
  });

  test('an owner removes a co-owner', async () => {
    const { city, owner, business } = await renderAsOwner('CoOwners');
    const coOwner = await seed.addUser(city, { displayName: 'Night manager' });
    await firestore.doc(`businesses/${business.id}`).update({ ownerIds: [owner.id, coOwner.id] });

    await press('Remove Night manager');
    await press('Remove co-owner');

    await waitForRemoval('Night manager');
    await waitForBusiness(business, { ownerIds: [owner.id] });
  });

  test('a sole owner leaves after a warning, and returns to Profile', async () => {
    const { business } = await renderAsOwner('CoOwners');

    await press('Leave this business');
    await press('Leave and delete');

    expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
    await waitForBusiness(business, { claimed: false });
  });
});

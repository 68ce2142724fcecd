import { rm } from 'node:fs/promises';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { addClaim } from '../../dev/fixtures/moderationDocuments';
import { writeAddressFile } from '../../scripts/cityImport/writeCity';
import { fillClaimantFields } from '../support/claims';
import { fillField, press } from '../support/interactions';
import { pickLocation } from '../support/locationPicker';
import { findDocuments, firestore, renderApp, seed } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';
import { findMapCenter, panMap } from '../support/TestMap';

const ADDRESS_DIRECTORY = 'dev/.cache/addresses';
const MARIGNY_POSITION = { lat: 29.9642, lng: -90.0521 };

let city;
let user;
let business;

const findOwnClaims = (filter) => findDocuments('claims', { userId: user.id, ...filter });

beforeEach(async () => {
  city = await seed.addCity();
  [user, business] = await Promise.all([seed.addUser(city), seed.addBusiness(city)]);
});

afterEach(async () => {
  await rm(path.join(ADDRESS_DIRECTORY, `${city.id}.json`), { force: true });
  await Promise.all((await findOwnClaims()).map(({ id }) => firestore.doc(`claims/${id}`).delete()));
});

describe('claiming a listing', () => {
  const openClaimForm = () => renderApp({ city, user, route: ['Claim', { businessId: business.id }] });

  test('a guest reaches the form after signing in', async () => {
    await renderApp({ city, route: ['Business', { businessId: business.id }] });

    await press('Claim this business');
    await signInByEmail(user.email);

    expect(await screen.findByRole('button', { name: 'Submit claim' })).toBeOnTheScreen();
  });

  test('a claimed search result offers Report instead of the form', async () => {
    await seed.addBusiness(city, { name: 'Blue Heron Room', owner: await seed.addUser(city) });
    await renderApp({ city, user, route: ['FindBusiness'] });

    await fillField('Search by business name', 'heron');
    await press(/Blue Heron Room/);
    await press('Report');

    expect(await screen.findByRole('radio', { name: /wrong person/, checked: true })).toBeOnTheScreen();
  });

  test('a claimed listing leads its staff to the invitation form', async () => {
    const { id } = await seed.addBusiness(city, { owner: await seed.addUser(city) });
    await renderApp({ city, user, route: ['Claim', { businessId: id }] });

    await press('Join with an invitation');

    expect(await screen.findByLabelText('Invitation code')).toBeOnTheScreen();
  });

  test('an empty form shows an error beside each field', async () => {
    await openClaimForm();

    await press('Submit claim');

    for (const message of ['Enter your role', 'Enter a phone number', 'Add a photo of a license, permit or bill']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  test('a failed submission keeps what was typed', async () => {
    const app = await openClaimForm();
    await fillClaimantFields();
    await app.setConnected(false);

    await press('Submit claim');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your role')).toHaveDisplayValue('General manager');
  });

  test('the status shows a rejection and its reason as it happens', async () => {
    const claim = await addClaim(seed, { user, business });
    await renderApp({ city, user, route: ['ClaimStatus', { claimId: claim.id }] });
    await screen.findByText('We’re reviewing your claim');

    await firestore
      .doc(`claims/${claim.id}`)
      .update({ status: 'rejected', reason: 'Too blurry.', decidedAt: new Date() });

    expect(await screen.findByText('Too blurry.')).toBeOnTheScreen();
  });

  test('a rejected claim is resubmitted from Profile with a new proof', async () => {
    await addClaim(seed, { user, business, status: 'rejected', reason: 'Too blurry.', decidedAt: new Date() });
    await renderApp({ city, user });

    await press('Profile', 'tab');
    await press(/Claim not approved/);
    await press('Fix and resubmit');
    await press('Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await press('Submit claim');

    await screen.findByText('We’re reviewing your claim');
    expect(await findOwnClaims({ status: 'pending' })).toMatchObject([{ role: 'Owner', businessId: business.id }]);
  });
});

describe('a new listing', () => {
  const openListingForm = (name, options) => renderApp({ city, user, route: ['NewListing', { name }], ...options });

  async function submitListingAt(position) {
    await press('Bar');
    await pickLocation('Address', position);
    await fillClaimantFields();
    await press('Submit for review');
  }

  test('is submitted at a dropped pin', async () => {
    await openListingForm('Levee Yard');

    await submitListingAt(MARIGNY_POSITION);

    await screen.findByText('We’re reviewing your claim');
    expect(await findOwnClaims()).toMatchObject([
      { businessName: 'Levee Yard', listing: { ...MARIGNY_POSITION, isNew: true } },
    ]);
  });

  test('with a similar name nearby asks before it is submitted', async () => {
    await openListingForm('Copper Pelican Bar');

    await submitListingAt({ lat: business.lat + 0.0005, lng: business.lng });

    expect(await screen.findByText('Is yours a different business?')).toBeOnTheScreen();
    expect(await findOwnClaims()).toEqual([]);
  });

  test('takes its address from a search', async () => {
    await writeAddressFile(ADDRESS_DIRECTORY, city.id, [
      { number: 2300, street: 'Saint Claude Ave', ...MARIGNY_POSITION },
    ]);
    await openListingForm('Levee Yard');

    await press('Address');
    await fillField('Search for an address', '2300 St. Claude Avenue');
    await press('2300 Saint Claude Ave');
    expect(await findMapCenter()).toEqual(MARIGNY_POSITION);
    await press('Use this location');

    expect(await screen.findByRole('button', { name: 'Address' })).toHaveTextContent(/2300 Saint Claude Ave/);
  });

  test('moves the pin to the phone’s position after asking for permission', async () => {
    await openListingForm('Levee Yard', { location: { permission: 'undetermined', position: MARIGNY_POSITION } });

    await press('Address');
    await press('Use my location');

    expect(await screen.findByText('A spot in Marigny')).toBeOnTheScreen();
  });

  test('cannot be pinned outside the city', async () => {
    await openListingForm('Levee Yard');

    await press('Address');
    await panMap({ lat: 30.45, lng: -91.19 });

    expect(await screen.findByRole('button', { name: 'Use this location' })).toBeDisabled();
  });
});

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { addClaim, addReport } from '../../dev/fixtures/moderationDocuments';
import { getWeekday } from '../../functions/shared/cityTime';
import { createUniqueName } from '../support/claims';
import { fillField, pickDateTime, press, waitForRemoval } from '../support/interactions';
import { renderApp, seed } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';
import { getDateAhead, getTimeAhead } from '../support/time';

// Each journey starts on the map and moves only by what a person can press.

const FRIDAY = 5;
const DAYS_UNTIL_FRIDAY = [1, 2, 3, 4, 5, 6, 7].find((dayCount) => getWeekday(getDateAhead(dayCount)) === FRIDAY);

let city;

beforeEach(async () => {
  city = await seed.addCity();
});

async function openDashboard(business) {
  await press('Profile', 'tab');
  await press(new RegExp(business.name));
}

test('a guest on a Friday night finds a deal, signs in to save a show, and follows the bar', async () => {
  const business = await seed.addBusiness(city);
  await seed.addSpecial(business, { deal: '$1 oysters', start: '16:00', end: '19:00' });
  await seed.addEvent(business, { title: 'Brass band', startMs: getTimeAhead(DAYS_UNTIL_FRIDAY, '21:00') });
  await renderApp({ city, nowMs: getTimeAhead(DAYS_UNTIL_FRIDAY, '18:35') });

  await screen.findByText('Ends in 25 min');
  await press('$1 oysters');
  await press('Save Brass band');
  await signInByEmail(`${randomUUID()}@example.com`);
  await screen.findByRole('button', { name: 'Saved Brass band' });
  await press('Follow');
  await screen.findByRole('button', { name: 'Following' });
  await press('Back');

  await press('Schedule', 'tab');
  expect(await screen.findByRole('button', { name: /^Brass band, The Copper Pelican/ })).toBeOnTheScreen();
  await press('Following', 'tab');
  expect(await screen.findByRole('heading', { name: 'On now' })).toBeOnTheScreen();
});

test('a bar owner posts a special and goes live, and a guest sees both', async () => {
  const owner = await seed.addUser(city);
  const business = await seed.addBusiness(city, { owner });
  await renderApp({ city, user: owner });

  await openDashboard(business);
  await press('Post a special');
  await fillField('Deal', 'Half-price wings');
  await pickDateTime('End time', '20:00');
  await press('Post special');
  await screen.findByText('Special posted');
  await press('Go Live');
  await fillField('Message', 'The band just started');
  await press('Go');
  await screen.findByText(/^You’re live until/);

  await renderApp({ city });
  await press('The Copper Pelican, live');
  await press(/Bar · French Quarter/);
  await screen.findByRole('heading', { name: business.name });
  expect(await screen.findByText('Half-price wings')).toBeOnTheScreen();
  expect(screen.getByText('The band just started')).toBeOnTheScreen();
});

test('a truck owner parks and goes live, and a guest finds the truck at that position', async () => {
  const position = { lat: 29.9585, lng: -90.066 };
  const owner = await seed.addUser(city);
  await seed.addBusiness(city, { owner, name: 'Roux on Wheels', category: 'food_truck', address: null, lat: 30.02 });
  await renderApp({ city, user: owner, location: { position } });

  await press('Go Live');
  await press('I’m here');
  await press('Put me on the map');
  await fillField('Message', 'Gumbo is ready');
  await press('Go');
  await screen.findByText(/^You’re live until/);

  await renderApp({ city });
  const marker = await screen.findByLabelText('Roux on Wheels, live');
  expect(marker.props.coordinate).toEqual({ latitude: position.lat, longitude: position.lng });
});

test('a moderator approves a claim and hides a reported special, and a guest no longer sees it', async () => {
  const [member, moderator] = await Promise.all([seed.addUser(city), seed.addUser(city, { role: 'moderator' })]);
  const claimedBusiness = await seed.addBusiness(city, { name: createUniqueName() });
  const reportedBusiness = await seed.addBusiness(city, { name: createUniqueName() });
  const special = await seed.addSpecial(reportedBusiness, { start: '00:00', end: '00:00' });
  await addClaim(seed, { user: member, business: claimedBusiness });
  await addReport(seed, { user: member, business: reportedBusiness, targetType: 'special', targetId: special.id });
  await renderApp({ city, user: moderator, isAdminBuild: true });
  await screen.findByLabelText(`${reportedBusiness.name}, on now`);

  await press('Profile', 'tab');
  await press(/Moderation/);
  await press(new RegExp(claimedBusiness.name));
  await press('Approve');
  await screen.findByText('Claim approved');
  await press(/^Reports/, 'radio');
  await press(`Hide ${reportedBusiness.name}`);
  await fillField('Reason', 'Against the rules');
  await press('Hide special');
  await screen.findByRole('heading', { name: 'Moderation' });
  await waitForRemoval(reportedBusiness.name);

  await renderApp({ city });
  expect(await screen.findByText(/^Nothing on here yet/)).toBeOnTheScreen();
});

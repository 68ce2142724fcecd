import { screen } from '@testing-library/react-native';
import { addClaim, addReport } from '../../dev/fixtures/moderationDocuments';
import { HOUR_MS } from '../../functions/shared/durations';
import { navigationRef } from '../../navigation/navigationRef';
import { createUniqueName } from '../support/claims';
import { fillField, press, waitForRemoval } from '../support/interactions';
import { findDocuments, readDocument, renderApp, seed } from '../support/renderApp';

let city;
let member;
let moderator;
let business;

beforeEach(async () => {
  city = await seed.addCity();
  [member, moderator] = await Promise.all([
    seed.addUser(city),
    seed.addUser(city, { role: 'moderator', displayName: 'Night moderator' }),
  ]);
  business = await seed.addBusiness(city, { name: createUniqueName() });
});

const openAsModerator = (...route) => renderApp({ city, user: moderator, isAdminBuild: true, route });

async function submitReason(submitLabel) {
  await fillField('Reason', 'Against the rules');
  await press(submitLabel);
}

test('a member reports a business from its page', async () => {
  await renderApp({ city, user: member, route: ['Business', { businessId: business.id }] });

  await press('Report this place');
  await press(/closed for good/, 'radio');
  await press('Send report');

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(await findDocuments('reports', { businessId: business.id })).toMatchObject([
    { reason: 'closed', userId: member.id },
  ]);
});

test('the public build has no moderation routes', async () => {
  await renderApp({ city, user: moderator });

  expect(navigationRef.getRootState().routeNames.filter((name) => /^Moderat|ReviewClaim/.test(name))).toEqual([]);
});

test('rejecting a claim stores the reason and returns to the queue', async () => {
  const claim = await addClaim(seed, { user: member, business });
  await openAsModerator('Moderation');

  await press(new RegExp(business.name));
  await press('Reject');
  await submitReason('Reject claim');

  await screen.findByRole('heading', { name: 'Moderation' });
  expect(await readDocument(`claims/${claim.id}`)).toMatchObject({ status: 'rejected', reason: 'Against the rules' });
});

test('hiding a reported special removes the report from the queue', async () => {
  const special = await seed.addSpecial(business);
  await addReport(seed, { user: member, business, targetType: 'special', targetId: special.id });
  await openAsModerator('Moderation');

  await press(/^Reports/, 'radio');
  await press(`Hide ${business.name}`);
  await submitReason('Hide special');

  await screen.findByRole('heading', { name: 'Moderation' });
  await waitForRemoval(business.name);
  expect(await readDocument(`specials/${special.id}`)).toMatchObject({ hidden: true });
});

test('hidden content is found again and unhidden', async () => {
  const hiddenBusiness = await seed.addBusiness(city, {
    name: `0 ${business.name}`,
    hidden: true,
    hiddenReason: 'Spam',
  });
  await openAsModerator('Moderation');

  await press('Hidden', 'radio');
  await press(`Unhide ${hiddenBusiness.name}`);

  await screen.findByText('No longer hidden');
  expect(await readDocument(`businesses/${hiddenBusiness.id}`)).toMatchObject({ hidden: false });
});

test('an ended broadcast appears in the log', async () => {
  const liveBusiness = await seed.addBusiness(city, {
    liveUntil: new Date(Date.now() + HOUR_MS),
    liveMessage: business.name,
  });
  const app = await openAsModerator('ModerateBusiness', { businessId: liveBusiness.id });

  await press(`End ${business.name}`);
  await submitReason('End broadcast');
  await screen.findByText('Broadcast ended');
  app.navigate('Moderation');
  await press('Log', 'radio');

  expect(
    await screen.findByText(new RegExp(`${business.name}.*Against the rules.*By Night moderator`)),
  ).toBeOnTheScreen();
});

test('removing the only owner leaves the business unclaimed', async () => {
  await seed.addBusiness(city, { name: 'Blue Heron Room', owner: member });
  await openAsModerator('ModerationSearch');

  await fillField('Search by business name', 'heron');
  await press(/Blue Heron Room/);
  await press(`Remove ${member.email}`);
  await submitReason('Remove owner');

  expect(await screen.findByText('Unclaimed')).toBeOnTheScreen();
});

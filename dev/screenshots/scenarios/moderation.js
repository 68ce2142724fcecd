import sharp from 'sharp';
import { HOUR_MS } from '../../../functions/shared/durations.js';
import { getPhotoId } from '../../../functions/shared/photoUrls.js';
import { storePhoto } from '../../../functions/src/photos/photoStorage.js';
import { listDemoPhotos, storeDemoProof } from '../../demo/demoPhotos.js';
import { addClaim, addReport } from '../../fixtures/moderationDocuments.js';

const LONG_NAME = 'Auntie Odile’s Late-Night Beignets 🥐 & Chicory Coffee Window';

async function seedQueues({ seed, firestore, nowMs }) {
  const getHoursAgo = (hourCount) => new Date(nowMs - hourCount * HOUR_MS);
  const city = await seed.addCity();
  const moderator = await seed.addUser(city, { role: 'moderator', displayName: 'Demo moderator' });
  const user = await seed.addUser(city, { displayName: 'Demo owner' });
  const business = await seed.addBusiness(city, {
    name: 'Blue Heron Room',
    category: 'venue',
    owner: user,
    liveUntil: new Date(nowMs + HOUR_MS),
    liveMessage: 'Everyone drinks free if you send us $5 first!',
  });
  const newListing = await seed.addBusiness(city, { name: LONG_NAME, category: 'coffee', hidden: true });
  const claim = await addClaim(seed, { user, business: newListing, createdAt: getHoursAgo(26) });
  await storeDemoProof(firestore, { ...claim, businessName: 'Auntie Odile’s' });

  await seed.addSpecial(business);
  await seed.addEvent(business, { title: 'Crypto seminar', startMs: nowMs + HOUR_MS, seriesId: 'weekly' });
  const photoPath = await storePhoto(firestore, {
    photoId: `${business.id}-photo`,
    businessId: business.id,
    userId: user.id,
    bytes: await sharp(Buffer.from(listDemoPhotos()[0].svg)).jpeg().toBuffer(),
  });
  const reports = [
    { targetType: 'live_message', targetSummary: business.liveMessage, details: 'They ask for money up front.' },
    { targetType: 'photo', targetId: getPhotoId(photoPath), targetSummary: 'Gallery photo', reason: 'wrong_info' },
  ];
  for (const report of reports) await addReport(seed, { user, business, createdAt: getHoursAgo(200), ...report });
  return { moderator, business, newListing };
}

/** The queues are shared with the demo city, so a scenario leaves nothing in them. */
async function clearQueues(firestore, businessIds) {
  for (const collectionName of ['claims', 'reports', 'moderationLog', 'events', 'photos']) {
    const { docs } = await firestore.collection(collectionName).where('businessId', 'in', businessIds).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}

async function captureScreens(app, business) {
  await app.navigate('Moderation');
  await app.waitForText(LONG_NAME);
  await app.capture('moderation-claims');
  await app.press(LONG_NAME);
  await app.page.getByRole('button', { name: 'Zoom in' }).waitFor();
  await app.capture('moderation-review-claim');
  await app.press(/^Reject$/);
  await app.press('We can’t read the proof');
  await app.capture('moderation-reject');
  await app.press('Reject claim');

  await app.press(/^Reports/, 'radio');
  await app.waitForText('They ask for money');
  await app.page.getByText('Claim rejected').waitFor({ state: 'hidden' });
  await app.capture('moderation-reports');

  await app.navigate('ModerateBusiness', { businessId: business.id });
  await app.press('Hide Crypto seminar');
  await app.press('Spam or a scam');
  await app.capture('moderation-hide');
  await app.press('Hide event');
  await app.waitForText('Hidden: Spam or a scam');
  await app.press('Hide Gallery photo');
  await app.press('Wrong or out of date');
  await app.press('Hide photo');
  await app.waitForText('Hidden: Wrong or out of date');
  await app.page.getByText('Hidden from everyone').waitFor({ state: 'hidden' });
  await app.scrollTo('Visible to everyone');
  await app.capture('moderation-business');
  await app.press(/^Back$/);

  await app.press('Hidden', 'radio');
  await app.waitForText('Hidden: Wrong or out of date');
  await app.capture('moderation-hidden');
  await app.press('Log', 'radio');
  await app.waitForText('Photo hidden');
  await app.capture('moderation-log');
  await app.setOnline(false);
  await app.press(/^Reports/, 'radio');
  await app.capture('moderation-offline');
  await app.setOnline(true);
  await app.press('Find a business');
  await app.capture('moderation-search');
}

export async function captureModeration(context) {
  const { moderator, business, newListing } = await seedQueues(context);
  try {
    await captureScreens(await context.open({ user: moderator }), business);
  } finally {
    await clearQueues(context.firestore, [business.id, newListing.id]);
  }
}

/** The demo city's queues and log are not empty, so this page's listeners get queries that match nothing. */
function replaceQueries(route) {
  const postData = route
    .request()
    .postData()
    ?.replace(/%22(pending|open)%22/g, '%22none%22')
    .replace(/(moderationLog%22.*?)createdAt/, '$1missingField');
  return route.continue({ postData });
}

function fulfillWithNothingHidden(route) {
  return route.fulfill({ json: { result: { businesses: [], isTruncated: false } } });
}

export async function captureEmptyQueues({ open, seed }) {
  const moderator = await seed.addUser(await seed.addCity(), { role: 'moderator' });
  const { capture, navigate, page, press, waitForText } = await open({ user: moderator });
  await page.route(/google\.firestore/, replaceQueries);

  await navigate('Moderation');
  await waitForText('No claims waiting');
  await capture('moderation-claims-empty');
  await press(/^Reports/, 'radio');
  await waitForText('No open reports');
  await capture('moderation-reports-empty');
  await press('Log', 'radio');
  await waitForText('Nothing logged yet');
  await capture('moderation-log-empty');

  await page.route('**/readModerationData', () => {});
  await press('Hidden', 'radio');
  await capture('moderation-loading');
  await page.route('**/readModerationData', (route) => route.abort());
  await waitForText('Try again');
  await capture('moderation-error');
  await page.route('**/readModerationData', fulfillWithNothingHidden);
  await press('Try again');
  await waitForText('Nothing is hidden');
  await capture('moderation-hidden-empty');
}

import { randomUUID } from 'node:crypto';
import { SAMPLE_PHOTO } from '../../dev/fakes/fakePhotoPicker';
import { addReport } from '../../dev/fixtures/moderationDocuments';
import { HOUR_MS } from '../../functions/shared/durations';
import { setUpServer } from '../support/server';

const { firestore, seed, callFunction, findDocuments, readDocument } = setUpServer();

const REASON = 'This is an advertisement.';

let city;
let business;
let owner;
let member;
let moderator;

beforeEach(async () => {
  city = await seed.addCity();
  [owner, member, moderator] = await Promise.all([
    seed.addUser(city),
    seed.addUser(city),
    seed.addUser(city, { role: 'moderator' }),
  ]);
  business = await seed.addBusiness(city, {
    owner,
    liveUntil: new Date(Date.now() + HOUR_MS),
    liveMessage: 'Free shots',
  });
});

function moderate(action, targetType, target, { user = moderator, ...fields } = {}) {
  const input = {
    action,
    requestId: randomUUID(),
    businessId: business.id,
    targetType,
    targetId: target.id,
    ...fields,
  };
  return callFunction('moderate', input, { user });
}

const hideTarget = (targetType, target, fields) => moderate('hide', targetType, target, { reason: REASON, ...fields });
const unhideTarget = (targetType, target) => moderate('unhide', targetType, target);
const readBusiness = () => readDocument(`businesses/${business.id}`);
const readData = (input, user = moderator) => callFunction('readModerationData', input, { user });

async function uploadPhoto() {
  const input = { businessId: business.id, photoId: randomUUID(), purpose: 'gallery', base64: SAMPLE_PHOTO.base64 };
  await callFunction('uploadPhoto', input, { user: owner });
  return { id: input.photoId };
}

describe('submitReport', () => {
  function submitReport(targetType, target, fields) {
    const input = { reportId: randomUUID(), businessId: business.id, targetType, targetId: target.id };
    return callFunction('submitReport', { ...input, reason: 'spam', details: '', ...fields }, { user: member });
  }

  const findReports = () => findDocuments('reports', { businessId: business.id });

  test.each([
    ['business', () => business, 'The Copper Pelican'],
    ['live_message', () => business, 'Free shots'],
    ['special', () => seed.addSpecial(business), 'Happy hour · $1 oysters'],
    ['event', () => seed.addEvent(business), 'Gulf Coast trivia'],
    ['photo', uploadPhoto, 'Gallery photo'],
  ])('stores an open report on a %s with its text', async (targetType, addTarget, targetSummary) => {
    await submitReport(targetType, await addTarget());

    expect(await findReports()).toMatchObject([{ status: 'open', userId: member.id, targetType, targetSummary }]);
  });

  test('a retry stores one report', async () => {
    const reportId = randomUUID();
    await submitReport('business', business, { reportId });
    await submitReport('business', business, { reportId });

    expect(await findReports()).toHaveLength(1);
  });

  test('"other" needs details', async () => {
    await expect(submitReport('business', business, { reason: 'other' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('refuses an item of another business', async () => {
    const special = await seed.addSpecial(await seed.addBusiness(city));

    await expect(submitReport('special', special)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a hidden item', async () => {
    const special = await seed.addSpecial(business, { hidden: true });

    await expect(submitReport('special', special)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('refuses a broadcast that has ended', async () => {
    await firestore.doc(`businesses/${business.id}`).update({ liveUntil: new Date(0) });

    await expect(submitReport('live_message', business)).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe.each([
  ['special', 'specials', 'addSpecial'],
  ['event', 'events', 'addEvent'],
  ['popup', 'popups', 'addPopup'],
])('a hidden %s', (targetType, collectionName, seedMethod) => {
  let item;

  beforeEach(async () => {
    item = await seed[seedMethod](business);
    await hideTarget(targetType, item);
  });

  test('has left the map when the call returns', async () => {
    expect((await readBusiness()).upcomingItems[collectionName]).toEqual([]);
  });

  test('returns to the map when unhidden', async () => {
    await unhideTarget(targetType, item);

    expect((await readBusiness()).upcomingItems[collectionName]).toMatchObject([{ id: item.id }]);
  });
});

describe('hiding', () => {
  test('stores the reason for the owner', async () => {
    const special = await seed.addSpecial(business);
    await hideTarget('special', special);

    expect(await readDocument(`specials/${special.id}`)).toMatchObject({ hiddenBy: 'moderator', hiddenReason: REASON });
  });

  test('one event hides its whole series', async () => {
    const event = await seed.addEvent(business, { seriesId: 'weekly' });
    await seed.addEvent(business, { seriesId: 'weekly' });
    await hideTarget('event', event);

    expect(await findDocuments('events', { businessId: business.id, hidden: true })).toHaveLength(2);
  });

  test('a photo removes it from the gallery', async () => {
    await hideTarget('photo', await uploadPhoto());

    expect((await readBusiness()).photoUrls).toEqual([]);
  });

  test('a business hides its items', async () => {
    const event = await seed.addEvent(business);
    await hideTarget('business', business);

    expect(await readDocument(`events/${event.id}`)).toMatchObject({ hidden: true, hiddenBy: 'business' });
  });

  test('a business ends its broadcast', async () => {
    await hideTarget('business', business);

    expect(await readBusiness()).toMatchObject({ hidden: true, hiddenReason: REASON, liveMessage: null });
  });

  test.each([
    ['business', () => business, 'pelican'],
    ['special', () => seed.addSpecial(business), 'oysters'],
  ])('a %s removes it from search at once', async (targetType, addTarget, query) => {
    const target = await addTarget();
    const searchCity = async () => (await callFunction('searchCity', { cityId: city.id, query })).results;
    expect(await searchCity()).toHaveLength(1);

    await hideTarget(targetType, target);

    expect(await searchCity()).toEqual([]);
  });

  test('resolves the open reports on that target only', async () => {
    const special = await seed.addSpecial(business);
    await addReport(seed, { user: member, business, targetType: 'special', targetId: special.id });
    await addReport(seed, { user: member, business });
    await hideTarget('special', special);

    expect(await findDocuments('reports', { businessId: business.id, status: 'open' })).toMatchObject([
      { targetType: 'business' },
    ]);
  });

  test('needs a reason', async () => {
    await expect(hideTarget('business', business, { reason: '' })).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('is refused to an owner', async () => {
    await expect(hideTarget('business', business, { user: owner })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('unhiding', () => {
  test('a business restores only the items that it hid', async () => {
    const [hiddenSpecial, otherSpecial] = [await seed.addSpecial(business), await seed.addSpecial(business)];
    await hideTarget('special', hiddenSpecial);
    await hideTarget('business', business);
    await unhideTarget('business', business);

    expect((await readBusiness()).upcomingItems.specials).toMatchObject([{ id: otherSpecial.id }]);
  });

  test('an item leaves it hidden while its business is', async () => {
    const special = await seed.addSpecial(business);
    await hideTarget('special', special);
    await hideTarget('business', business);
    await unhideTarget('special', special);

    expect(await readDocument(`specials/${special.id}`)).toMatchObject({ hidden: true, hiddenBy: 'business' });
  });

  test('a photo returns it to the gallery', async () => {
    const photo = await uploadPhoto();
    await hideTarget('photo', photo);
    await unhideTarget('photo', photo);

    expect((await readBusiness()).photoUrls).toEqual([`/photos/${photo.id}`]);
  });

  test('cannot publish a listing that awaits approval', async () => {
    business = await seed.addBusiness(city, { hidden: true });

    await expect(unhideTarget('business', business)).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('other actions', () => {
  test('end_broadcast ends the broadcast', async () => {
    await moderate('end_broadcast', 'live_message', business, { reason: REASON });

    expect(await readBusiness()).toMatchObject({ liveMessage: null, hidden: false });
  });

  test('revoke_owner leaves a sole owner’s business unclaimed', async () => {
    await moderate('revoke_owner', 'owner', owner, { reason: REASON });

    expect(await readBusiness()).toMatchObject({ ownerIds: [], claimed: false });
  });

  test('revoke_owner refuses a user who is not an owner', async () => {
    await expect(moderate('revoke_owner', 'owner', member, { reason: REASON })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('close_report resolves the report and hides nothing', async () => {
    const report = await addReport(seed, { user: member, business });
    await moderate('close_report', 'report', report);

    expect(await readDocument(`reports/${report.id}`)).toMatchObject({ status: 'resolved' });
    expect(await readBusiness()).toMatchObject({ hidden: false });
  });

  test('a retried action is logged once, with who did what and why', async () => {
    const fields = { reason: REASON, requestId: randomUUID() };
    await moderate('revoke_owner', 'owner', owner, fields);
    await moderate('revoke_owner', 'owner', owner, fields);

    expect(await findDocuments('moderationLog', { businessId: business.id })).toMatchObject([
      { action: 'revoke_owner', moderatorName: moderator.email, targetSummary: owner.email, reason: REASON },
    ]);
  });
});

describe('readModerationData', () => {
  async function listHiddenTypes() {
    const { businesses } = await readData({ resource: 'hiddenContent' });
    const targets = businesses.find(({ id }) => id === business.id)?.targets ?? [];
    return targets.map(({ targetType }) => targetType);
  }

  test('lists what moderators hid, without the items hidden through their business', async () => {
    await seed.addSpecial(business);
    await hideTarget('photo', await uploadPhoto());
    await hideTarget('event', await seed.addEvent(business));
    await hideTarget('business', business);

    expect(await listHiddenTypes()).toEqual(['business', 'event', 'photo']);
  });

  test('does not list a listing that awaits approval', async () => {
    business = await seed.addBusiness(city, { hidden: true });

    expect(await listHiddenTypes()).toEqual([]);
  });

  test('names the owners of a business', async () => {
    expect((await readData({ resource: 'business', id: business.id })).owners).toEqual([
      { id: owner.id, name: owner.email },
    ]);
  });

  test('returns the thumbnail of a hidden photo', async () => {
    const photo = await uploadPhoto();
    await hideTarget('photo', photo);

    expect((await readData({ resource: 'photo', id: photo.id })).base64).toMatch(/^\/9j\//);
  });

  test('is refused to a member', async () => {
    await expect(readData({ resource: 'hiddenContent' }, member)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

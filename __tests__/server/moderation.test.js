import { randomUUID } from 'node:crypto';
import { addReport } from '../../dev/fixtures/moderationDocuments';
import { REASON, setUpModerationServer } from '../support/moderationServer';

const { fixture, seed, callFunction, findDocuments, readDocument, moderate, hideTarget, readBusiness, uploadPhoto } =
  setUpModerationServer();

const unhideTarget = (targetType, target) => moderate('unhide', targetType, target);
const addMemberReport = (fields) => addReport(seed, { user: fixture.member, business: fixture.business, ...fields });

describe.each([
  ['special', 'specials', 'addSpecial'],
  ['event', 'events', 'addEvent'],
  ['popup', 'popups', 'addPopup'],
])('a hidden %s', (targetType, collectionName, seedMethod) => {
  let item;

  beforeEach(async () => {
    item = await seed[seedMethod](fixture.business);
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
    const special = await seed.addSpecial(fixture.business);
    await hideTarget('special', special);

    expect(await readDocument(`specials/${special.id}`)).toMatchObject({ hiddenBy: 'moderator', hiddenReason: REASON });
  });

  test('one event hides its whole series', async () => {
    const event = await seed.addEvent(fixture.business, { seriesId: 'weekly' });
    await seed.addEvent(fixture.business, { seriesId: 'weekly' });
    await hideTarget('event', event);

    expect(await findDocuments('events', { businessId: fixture.business.id, hidden: true })).toHaveLength(2);
  });

  test('a photo removes it from the gallery', async () => {
    await hideTarget('photo', await uploadPhoto());

    expect((await readBusiness()).photoUrls).toEqual([]);
  });

  test('a business hides its items', async () => {
    const event = await seed.addEvent(fixture.business);
    await hideTarget('business', fixture.business);

    expect(await readDocument(`events/${event.id}`)).toMatchObject({ hidden: true, hiddenBy: 'business' });
  });

  test('a business ends its broadcast', async () => {
    await hideTarget('business', fixture.business);

    expect(await readBusiness()).toMatchObject({ hidden: true, hiddenReason: REASON, liveMessage: null });
  });

  test.each([
    ['business', () => fixture.business, 'pelican'],
    ['special', () => seed.addSpecial(fixture.business), 'oysters'],
  ])('a %s removes it from search at once', async (targetType, addTarget, query) => {
    const target = await addTarget();
    const searchCity = async () => (await callFunction('searchCity', { cityId: fixture.city.id, query })).results;
    expect(await searchCity()).toHaveLength(1);

    await hideTarget(targetType, target);

    expect(await searchCity()).toEqual([]);
  });

  test('resolves the open reports on that target only', async () => {
    const special = await seed.addSpecial(fixture.business);
    await addMemberReport({ targetType: 'special', targetId: special.id });
    await addMemberReport();
    await hideTarget('special', special);

    expect(await findDocuments('reports', { businessId: fixture.business.id, status: 'open' })).toMatchObject([
      { targetType: 'business' },
    ]);
  });

  test('needs a reason', async () => {
    await expect(hideTarget('business', fixture.business, { reason: '' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('is refused to an owner', async () => {
    await expect(hideTarget('business', fixture.business, { user: fixture.owner })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('unhiding', () => {
  test('a business restores only the items that it hid', async () => {
    const [hiddenSpecial, otherSpecial] = [
      await seed.addSpecial(fixture.business),
      await seed.addSpecial(fixture.business),
    ];
    await hideTarget('special', hiddenSpecial);
    await hideTarget('business', fixture.business);
    await unhideTarget('business', fixture.business);

    expect((await readBusiness()).upcomingItems.specials).toMatchObject([{ id: otherSpecial.id }]);
  });

  test('an item leaves it hidden while its business is', async () => {
    const special = await seed.addSpecial(fixture.business);
    await hideTarget('special', special);
    await hideTarget('business', fixture.business);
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
    fixture.business = await seed.addBusiness(fixture.city, { hidden: true });

    await expect(unhideTarget('business', fixture.business)).rejects.toMatchObject({ code: 'failed-precondition' });
  });
});

describe('other actions', () => {
  test('end_broadcast ends the broadcast', async () => {
    await moderate('end_broadcast', 'live_message', fixture.business, { reason: REASON });

    expect(await readBusiness()).toMatchObject({ liveMessage: null, hidden: false });
  });

  test('revoke_owner leaves a sole owner’s business unclaimed', async () => {
    await moderate('revoke_owner', 'owner', fixture.owner, { reason: REASON });

    expect(await readBusiness()).toMatchObject({ ownerIds: [], claimed: false });
  });

  test('revoke_owner refuses a user who is not an owner', async () => {
    await expect(moderate('revoke_owner', 'owner', fixture.member, { reason: REASON })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('close_report resolves the report and hides nothing', async () => {
    const report = await addMemberReport();
    await moderate('close_report', 'report', report);

    expect(await readDocument(`reports/${report.id}`)).toMatchObject({ status: 'resolved' });
    expect(await readBusiness()).toMatchObject({ hidden: false });
  });

  test('a retried action is logged once, with who did what and why', async () => {
    const fields = { reason: REASON, requestId: randomUUID() };
    await moderate('revoke_owner', 'owner', fixture.owner, fields);
    await moderate('revoke_owner', 'owner', fixture.owner, fields);

    expect(await findDocuments('moderationLog', { businessId: fixture.business.id })).toMatchObject([
      {
        action: 'revoke_owner',
        moderatorName: fixture.moderator.email,
        targetSummary: fixture.owner.email,
        reason: REASON,
      },
    ]);
  });
});

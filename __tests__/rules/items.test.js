import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { buildEventDocument, buildPopupDocument, buildSpecialDocument } from '../../dev/fixtures/itemDocuments';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { EVENT_TYPES, ITEM_COLLECTIONS } from '../../functions/shared/enums';
import {
  MAX_COVER_DOLLARS,
  MAX_ITEM_COUNT,
  MAX_POPUP_DAYS_AHEAD,
  MAX_SERIES_WEEKS,
  MAX_TEXT_LENGTH,
} from '../../functions/shared/limits';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { fixture, seed, getClient } = setUpRules();

const BUILDERS = { specials: buildSpecialDocument, events: buildEventDocument, popups: buildPopupDocument };
const START_MS = Date.now() + DAY_MS;

function buildClientItem(collectionName, fields, business = fixture.business) {
  const serverTimes = {
    createdAt: serverTimestamp(),
    ...(collectionName === 'specials' && { confirmedAt: serverTimestamp() }),
  };
  return BUILDERS[collectionName](business, { ...serverTimes, ...fields });
}

function createItem(user, collectionName, fields, business) {
  return setDoc(doc(getClient(user), collectionName, randomUUID()), buildClientItem(collectionName, fields, business));
}

function buildLengthCase(collectionName, field, maxLength) {
  return [
    collectionName,
    `the length of ${field}`,
    { [field]: '🦞'.repeat(maxLength) },
    { [field]: '🦞'.repeat(maxLength + 1) },
  ];
}

describe.each(ITEM_COLLECTIONS)('%s', (collectionName) => {
  const textField = collectionName === 'popups' ? 'label' : 'title';

  async function seedItem(user, fields) {
    const item = await seed.addDocument(collectionName, BUILDERS[collectionName](fixture.business, fields));
    return doc(getClient(user), collectionName, item.id);
  }

  function listItems(user, ...constraints) {
    return getDocs(
      query(
        collection(getClient(user), collectionName),
        where('businessId', '==', fixture.business.id),
        ...constraints,
      ),
    );
  }

  test('a guest can read a visible item', async () => expectAllowed(getDoc(await seedItem())));

  test('a member cannot read a hidden item', async () =>
    expectDenied(getDoc(await seedItem(fixture.member, { hidden: true }))));

  test('a guest can list visible items', () => expectAllowed(listItems(undefined, where('hidden', '==', false))));

  test.each(['owner', 'moderator'])('the %s can list hidden items', (role) => expectAllowed(listItems(fixture[role])));

  test('another owner cannot list hidden items', () => expectDenied(listItems(fixture.otherOwner)));

  test('the owner can create an item', () => expectAllowed(createItem(fixture.owner, collectionName)));

  test('the owner can update an item', async () =>
    expectAllowed(updateDoc(await seedItem(fixture.owner), { [textField]: 'New' })));

  test('the owner can delete an item', async () => expectAllowed(deleteDoc(await seedItem(fixture.owner))));

  test('the owner can repeat a create', async () =>
    expectAllowed(setDoc(await seedItem(fixture.owner), buildClientItem(collectionName))));

  describe.each(['guest', 'otherOwner', 'moderator'])('the %s', (role) => {
    test('cannot create an item', () => expectDenied(createItem(fixture[role], collectionName)));
    test('cannot update an item', async () =>
      expectDenied(updateDoc(await seedItem(fixture[role]), { [textField]: 'New' })));
    test('cannot delete an item', async () => expectDenied(deleteDoc(await seedItem(fixture[role]))));
  });

  test('the owner cannot move an item, even to their own other business', async () => {
    const secondBusiness = await seed.addBusiness(fixture.city, { owner: fixture.owner });
    await expectDenied(updateDoc(await seedItem(fixture.owner), { businessId: secondBusiness.id }));
  });

  test('another owner cannot take an item over', async () =>
    expectDenied(updateDoc(await seedItem(fixture.otherOwner), { businessId: fixture.otherBusiness.id })));

  test('the owner cannot unhide an item', async () =>
    expectDenied(updateDoc(await seedItem(fixture.owner, { hidden: true }), { hidden: false })));

  test('the owner cannot create a hidden item', () =>
    expectDenied(createItem(fixture.owner, collectionName, { hidden: true })));

  test('the owner cannot add an unknown field', () =>
    expectDenied(createItem(fixture.owner, collectionName, { isFeatured: true })));

  test('the owner of a hidden business cannot create an item', async () => {
    const business = await seed.addBusiness(fixture.city, { owner: fixture.owner, hidden: true });
    await expectDenied(createItem(fixture.owner, collectionName, {}, business));
  });

  async function createItemAtCount(count) {
    const business = await seed.addBusiness(fixture.city, {
      owner: fixture.owner,
      itemCounts: { [collectionName]: count },
    });
    return createItem(fixture.owner, collectionName, {}, business);
  }

  test('the last item within the quota is accepted', () =>
    expectAllowed(createItemAtCount(MAX_ITEM_COUNT[collectionName] - 1)));

  test('an item past the quota is refused', () => expectDenied(createItemAtCount(MAX_ITEM_COUNT[collectionName])));
});

describe.each([
  buildLengthCase('specials', 'title', MAX_TEXT_LENGTH.specialTitle),
  buildLengthCase('specials', 'deal', MAX_TEXT_LENGTH.deal),
  buildLengthCase('events', 'title', MAX_TEXT_LENGTH.eventTitle),
  buildLengthCase('events', 'description', MAX_TEXT_LENGTH.eventDescription),
  buildLengthCase('popups', 'label', MAX_TEXT_LENGTH.locationLabel),
  ['specials', 'blank deal text', { deal: 'Two\nlines' }, { deal: ' ' }],
  ['specials', 'kind', { kind: 'daily' }, { kind: 'weekly' }],
  ['specials', 'days', { days: [0] }, { days: [7] }],
  ['specials', 'no days', { days: [6] }, { days: [] }],
  [
    'specials',
    'a one-time date',
    { kind: 'one_time', days: [], date: '2027-01-15' },
    { kind: 'one_time', days: [], date: null },
  ],
  ['specials', 'times', { start: '22:00', end: '02:00' }, { start: '5pm' }],
  ['specials', 'soldOutDate', { soldOutDate: '2027-01-15' }, { soldOutDate: true }],
  ['specials', 'confirmedAt', {}, { confirmedAt: new Date(START_MS) }],
  [
    'events',
    'the order of start and end',
    { startMs: START_MS, endMs: START_MS + 1 },
    { startMs: START_MS, endMs: START_MS },
  ],
  [
    'events',
    'the duration',
    { startMs: START_MS, endMs: START_MS + DAY_MS },
    { startMs: START_MS, endMs: START_MS + DAY_MS + 1 },
  ],
  ['events', 'the distant past', { startMs: Date.now() - HOUR_MS }, { startMs: Date.now() - 7 * DAY_MS }],
  ['events', 'cover', { cover: MAX_COVER_DOLLARS }, { cover: -1 }],
  ['events', 'status', { status: 'cancelled' }, { status: 'featured' }],
  ['events', 'photoUrl', { photoUrl: '/photos/a-1' }, { photoUrl: 'https://example.com/a.jpg' }],
  ['events', 'an off-site position', { lat: 30, lng: -90, locationLabel: 'The levee' }, { lat: 30 }],
  ['popups', 'position', { lat: -90 }, { lat: 91 }],
  [
    'popups',
    'days ahead',
    { startMs: Date.now() + MAX_POPUP_DAYS_AHEAD * DAY_MS },
    { startMs: Date.now() + (MAX_POPUP_DAYS_AHEAD + 2) * DAY_MS },
  ],
])('%s: %s', (collectionName, subject, validFields, invalidFields) => {
  test('accepts the valid value', () => expectAllowed(createItem(fixture.owner, collectionName, validFields)));
  test('refuses the invalid value', () => expectDenied(createItem(fixture.owner, collectionName, invalidFields)));
});

test.each(EVENT_TYPES)('an event can have the type %s', (type) =>
  expectAllowed(createItem(fixture.owner, 'events', { type })),
);

test('an event cannot have an unknown type', () => expectDenied(createItem(fixture.owner, 'events', { type: 'rave' })));

test('the longest weekly series fits in one batch', () => {
  const client = getClient(fixture.owner);
  const batch = writeBatch(client);
  for (let week = 0; week < MAX_SERIES_WEEKS; week += 1) {
    batch.set(
      doc(client, 'events', randomUUID()),
      buildClientItem('events', { seriesId: 'series', startMs: START_MS + week * 7 * DAY_MS }),
    );
  }
  return expectAllowed(batch.commit());
});

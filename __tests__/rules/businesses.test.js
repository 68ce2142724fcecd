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
} from 'firebase/firestore';
import { BUSINESS_CATEGORIES } from '../../functions/shared/enums';
import {
  MAX_CLOSED_DATE_COUNT,
  MAX_HOURS_PERIOD_COUNT,
  MAX_TAG_COUNT,
  MAX_TEXT_LENGTH,
} from '../../functions/shared/limits';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { fixture, seed, getClient } = setUpRules();

const PERIOD = { day: 5, open: '17:00', close: '02:00' };

function readBusiness(user, business) {
  return getDoc(doc(getClient(user), 'businesses', business.id));
}

function updateBusiness(user, changes, business = fixture.business) {
  return updateDoc(doc(getClient(user), 'businesses', business.id), { updatedAt: serverTimestamp(), ...changes });
}

describe('cities', () => {
  test('a guest can read them', () => expectAllowed(getDocs(collection(getClient(), 'cities'))));

  test('a moderator cannot write one', () =>
    expectDenied(updateDoc(doc(getClient(fixture.moderator), 'cities', fixture.city.id), { name: 'Mobile' })));
});

describe('map entries', () => {
  test('a guest can read them', () => expectAllowed(getDocs(collection(getClient(), 'mapEntries'))));

  test('an owner cannot write that of their business', () =>
    expectDenied(updateDoc(doc(getClient(fixture.owner), 'mapEntries', fixture.business.id), { rows: '[]' })));
});

describe('reading a business', () => {
  const addHiddenBusiness = () => seed.addBusiness(fixture.city, { owner: fixture.owner, hidden: true });

  test('a guest can read a visible one', () => expectAllowed(readBusiness(undefined, fixture.business)));

  test('a member cannot read a hidden one', async () =>
    expectDenied(readBusiness(fixture.member, await addHiddenBusiness())));

  test.each(['owner', 'moderator'])('the %s can read a hidden one', async (role) =>
    expectAllowed(readBusiness(fixture[role], await addHiddenBusiness())),
  );

  test('a guest can list visible ones', () =>
    expectAllowed(getDocs(query(collection(getClient(), 'businesses'), where('hidden', '==', false)))));

  test('a guest cannot list all', () => expectDenied(getDocs(collection(getClient(), 'businesses'))));
});

describe('writing a business', () => {
  test('its owner can update it', () => expectAllowed(updateBusiness(fixture.owner, { name: 'The Brass Pelican' })));

  test.each(['guest', 'member', 'otherOwner', 'moderator'])('the %s cannot update it', (role) =>
    expectDenied(updateBusiness(fixture[role], { name: 'Taken' })),
  );

  test('its owner cannot delete it', () =>
    expectDenied(deleteDoc(doc(getClient(fixture.owner), 'businesses', fixture.business.id))));

  test('a member cannot create one', () =>
    expectDenied(
      setDoc(doc(getClient(fixture.member), 'businesses', 'new'), { name: 'New', ownerIds: [fixture.member.id] }),
    ));

  test.each([
    ['ownerIds', ['someone']],
    ['claimed', false],
    ['hidden', true],
    ['hiddenReason', 'None'],
    ['liveUntil', new Date()],
    ['liveMessage', 'Live'],
    ['photoUrls', ['/photos/a']],
    ['menuUrls', ['/photos/a']],
    ['upcomingItems', {}],
    ['hasUpcomingItems', true],
    ['offsiteGeohashes', ['9vrf']],
    ['itemCounts', { specials: -100 }],
    ['lat', 30],
    ['geohash', '9vrf'],
    ['cityId', 'elsewhere'],
    ['updatedAt', new Date(0)],
    ['isFeatured', true],
  ])('its owner cannot set %s', (field, value) => expectDenied(updateBusiness(fixture.owner, { [field]: value })));

  describe.each([
    ['name', '🦞'.repeat(MAX_TEXT_LENGTH.businessName), '🦞'.repeat(MAX_TEXT_LENGTH.businessName + 1)],
    ['name', 'A', '  '],
    ['category', 'venue', 'casino'],
    ['category', 'coffee', 'food_truck'],
    ['tags', Array(MAX_TAG_COUNT).fill('patio'), Array(MAX_TAG_COUNT + 1).fill('patio')],
    ['tags', ['🦞'.repeat(MAX_TEXT_LENGTH.tag)], ['🦞'.repeat(MAX_TEXT_LENGTH.tag + 1)]],
    ['tags', ['7'], [7]],
    ['phone', '(504) 555-0142', 'call us'],
    ['website', 'https://example.com', 'http://example.com'],
    ['hours', Array(MAX_HOURS_PERIOD_COUNT).fill(PERIOD), Array(MAX_HOURS_PERIOD_COUNT + 1).fill(PERIOD)],
    ['hours', [PERIOD], [...Array(MAX_HOURS_PERIOD_COUNT - 1).fill(PERIOD), { ...PERIOD, close: '24:00' }]],
    ['hours', [{ ...PERIOD, day: 0 }], [{ ...PERIOD, day: 7 }]],
    ['hours', [], [{ ...PERIOD, note: 'padding' }]],
    [
      'closedDates',
      Array(MAX_CLOSED_DATE_COUNT).fill('2027-02-09'),
      Array(MAX_CLOSED_DATE_COUNT + 1).fill('2027-02-09'),
    ],
    ['closedDates', ['2027-12-31'], ['2027-13-01']],
    ['closedDates', ['2027-04-30'], ['2027-04-31']],
    ['closedDates', ['2028-02-29', '2027-02-28'], ['2027-02-29']],
    ['closedDates', ['2099-12-31'], ['9999-12-31']],
  ])('%s, case %#', (field, validValue, invalidValue) => {
    test('accepts the valid value', () => expectAllowed(updateBusiness(fixture.owner, { [field]: validValue })));
    test('refuses the invalid value', () => expectDenied(updateBusiness(fixture.owner, { [field]: invalidValue })));
  });

  test.each(BUSINESS_CATEGORIES)('an owner can rename a %s', async (category) => {
    const business = await seed.addBusiness(fixture.city, { owner: fixture.owner, category });
    await expectAllowed(updateBusiness(fixture.owner, { name: 'Renamed' }, business));
  });
});

describe('business statistics', () => {
  const getStatsRef = (user) => doc(getClient(user), 'businessStats', fixture.business.id);

  test('the owner can read them', () => expectAllowed(getDoc(getStatsRef(fixture.owner))));

  test('another owner cannot read them', () => expectDenied(getDoc(getStatsRef(fixture.otherOwner))));

  test('the owner cannot write them', () => expectDenied(setDoc(getStatsRef(fixture.owner), { goLiveCount: 0 })));
});

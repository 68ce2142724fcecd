import fc from 'fast-check';
import { FieldValue, Query } from 'firebase-admin/firestore';
import { getServiceDate } from '../../functions/shared/cityTime';
import { DAY_MS } from '../../functions/shared/durations';
import { rebuildUpcomingItems } from '../../functions/src/items/upcomingItems';
import { setUpServer } from '../support/server';

const { seed, firestore, dependencies, callFunction } = setUpServer();

const OLD_UPDATE_TIME = new Date(Date.now() - DAY_MS);

let city;
let business;

beforeEach(async () => {
  city = await seed.addCity();
  business = await seed.addBusiness(city, { tags: ['crawfish'], updatedAt: OLD_UPDATE_TIME });
});

afterEach(() => jest.restoreAllMocks());

async function search(query) {
  return (await callFunction('searchCity', { cityId: city.id, query })).results;
}

function updateBusiness(changes) {
  return firestore.doc(`businesses/${business.id}`).update({ ...changes, updatedAt: FieldValue.serverTimestamp() });
}

function addLaterEvent(fields) {
  return seed.addEvent(business, { title: 'Zydeco ball', startMs: Date.now() + 40 * DAY_MS, ...fields });
}

test('a guest finds a business of the city only', async () => {
  await seed.addBusiness(await seed.addCity(), { tags: ['crawfish'] });

  expect(await search('Crawfish')).toMatchObject([{ businessId: business.id, business: { name: business.name } }]);
});

test('an event past the map’s 14 days is found', async () => {
  const event = await addLaterEvent();

  expect(await search('zydeco')).toMatchObject([{ events: [{ id: event.id, startMs: event.startMs }] }]);
});

test('a weekly series is reduced to its next two dates', async () => {
  const events = [];
  for (const dayCount of [1, 8, 15, 22]) {
    events.push(await addLaterEvent({ seriesId: 'ball', startMs: Date.now() + dayCount * DAY_MS }));
  }

  expect(await search('zydeco')).toMatchObject([{ events: [{ id: events[0].id }, { id: events[1].id }] }]);
});

test('a hidden business is absent from a new index', async () => {
  await updateBusiness({ hidden: true });

  expect(await search('pelican')).toEqual([]);
});

describe('a warm index', () => {
  beforeEach(() => search('pelican'));

  test('finds a business that was added', async () => {
    const addedBusiness = await seed.addBusiness(city, { name: 'Levee Yard' });

    expect(await search('levee')).toMatchObject([{ businessId: addedBusiness.id }]);
  });

  test('drops a business while it is hidden', async () => {
    await updateBusiness({ hidden: true });
    expect(await search('pelican')).toEqual([]);

    await updateBusiness({ hidden: false });
    expect(await search('pelican')).toHaveLength(1);
  });

  test('applies a change to each of several concurrent calls', async () => {
    await addLaterEvent();

    const answers = await Promise.all(Array.from({ length: 5 }, () => search('zydeco')));

    expect(answers.map((results) => results.length)).toEqual([1, 1, 1, 1, 1]);
  });

  test.each([
    ['deleted', (eventRef) => eventRef.delete()],
    ['hidden', (eventRef) => eventRef.update({ hidden: true })],
    ['cancelled', (eventRef) => eventRef.update({ status: 'cancelled' })],
  ])('drops a later event that was %s', async (_, changeEvent) => {
    const event = await addLaterEvent();
    expect(await search('zydeco')).toHaveLength(1);

    await changeEvent(firestore.doc(`events/${event.id}`));
    await rebuildUpcomingItems(dependencies, business.id);

    expect(await search('zydeco')).toEqual([]);
  });

  test('reports a closed date', async () => {
    await updateBusiness({ closedDates: ['2027-02-09'] });

    expect(await search('pelican')).toMatchObject([{ business: { closedDates: ['2027-02-09'] } }]);
  });
});

test('a warm call queries only the business that changed', async () => {
  await Promise.all(Array.from({ length: 20 }, () => seed.addBusiness(city, { updatedAt: OLD_UPDATE_TIME })));
  await search('pelican');
  await updateBusiness({ name: 'The Brass Pelican' });
  const getSpy = jest.spyOn(Query.prototype, 'get');

  await search('pelican');

  const snapshots = await Promise.all(getSpy.mock.results.map(({ value }) => value));
  expect(snapshots.flatMap(({ docs }) => docs.map(({ id }) => id))).toEqual([business.id]);
});

test('a warm call keeps the later events of a renamed business without reading them again', async () => {
  const event = await addLaterEvent();
  await search('pelican');
  await updateBusiness({ name: 'The Brass Pelican' });
  const getSpy = jest.spyOn(Query.prototype, 'get');

  expect(await search('brass zydeco')).toMatchObject([{ events: [{ id: event.id }] }]);
  expect(getSpy).toHaveBeenCalledTimes(1);
});

test('an unknown city is refused, and can be searched once it exists', async () => {
  const input = { cityId: 'mobile', query: 'pelican' };
  await expect(callFunction('searchCity', input)).rejects.toMatchObject({ code: 'not-found' });

  await seed.addCity({ id: 'mobile' });

  expect(await callFunction('searchCity', input)).toEqual({ results: [], isTruncated: false });
});

test('malformed input is refused', async () => {
  const inputArbitrary = fc.oneof(
    fc.jsonValue(),
    fc.record({ cityId: fc.constant(city.id), query: fc.string({ maxLength: 1 }) }),
    fc.record({ cityId: fc.constant(city.id), query: fc.stringMatching(/^[a-z]{101,200}$/) }),
    fc.record({ cityId: fc.constantFrom('', 'a/b', '__name__'), query: fc.constant('pelican') }),
  );
  await fc.assert(
    fc.asyncProperty(inputArbitrary, (input) =>
      expect(callFunction('searchCity', input)).rejects.toMatchObject({ code: 'invalid-argument' }),
    ),
    { seed: 20270115 },
  );
});

test('a truck’s stops leave out those on a closed date', async () => {
  const closedStartMs = Date.now() + DAY_MS;
  await updateBusiness({ category: 'food_truck', closedDates: [getServiceDate(closedStartMs, city.timezone)] });
  await seed.addPopup(business, { startMs: closedStartMs });
  const popup = await seed.addPopup(business, { startMs: closedStartMs + 2 * DAY_MS });

  expect((await search('crawfish'))[0].business.upcomingItems.popups).toMatchObject([{ id: popup.id }]);
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';
import { buildEventDocument, buildPopupDocument, buildSpecialDocument } from '../../dev/fixtures/itemDocuments';
import { buildBusinessDocument } from '../../functions/shared/businesses';
import { getCalendarDate } from '../../functions/shared/cityTime';
import { convertTimestamps } from '../../functions/shared/documents';
import { DAY_MS } from '../../functions/shared/durations';
import { buildMapEntry } from '../../functions/shared/mapEntries';
import {
  buildFutureEventsDocument,
  buildUpcomingFields,
  rebuildUpcomingItems,
} from '../../functions/src/items/upcomingItems';
import { setUpServer } from '../support/server';

const { seed, firestore, functions, dependencies, readDocument, recordChange } = setUpServer();

const addBusiness = async () => seed.addBusiness(await seed.addCity());
const readBusiness = ({ id }) => readDocument(`businesses/${id}`);

test('copies only visible, uncancelled events of the next 14 days, in start order', async () => {
  const business = await addBusiness();
  await seed.addEvent(business, { title: 'Second', startMs: Date.now() + 13 * DAY_MS });
  await seed.addEvent(business, { title: 'First' });
  await seed.addEvent(business, { hidden: true });
  await seed.addEvent(business, { status: 'cancelled' });
  await seed.addEvent(business, { startMs: Date.now() - DAY_MS });
  await seed.addEvent(business, { startMs: Date.now() + 15 * DAY_MS });

  expect((await readBusiness(business)).upcomingItems.events.map(({ title }) => title)).toEqual(['First', 'Second']);
});

test('counts hidden and distant events toward the quota', async () => {
  const business = await addBusiness();
  await seed.addEvent(business, { hidden: true });
  await seed.addEvent(business, { startMs: Date.now() + 100 * DAY_MS });

  expect(await readBusiness(business)).toMatchObject({ hasUpcomingItems: false, itemCounts: { events: 2 } });
});

test('lists the geohash prefixes of a popup', async () => {
  const business = await addBusiness();
  await seed.addPopup(business, { lat: 29.96, lng: -90.001 });

  expect((await readBusiness(business)).offsiteGeohashes).toEqual(
    [4, 5, 6].map((precision) => geohashForLocation([29.96, -90.001], precision)),
  );
});

test('repeated and unordered triggers leave the same copy as a fresh rebuild', async () => {
  const writes = fc.array(
    fc.record({ eventIndex: fc.nat(2), title: fc.constantFrom('Trivia', 'Karaoke', null), deliveryRank: fc.nat() }),
    { minLength: 1, maxLength: 5 },
  );

  async function checkWrites(generatedWrites) {
    const business = await addBusiness();
    const deliveries = [];
    for (const { eventIndex, title, deliveryRank } of generatedWrites) {
      const write = (ref) => (title ? ref.set(buildEventDocument(business, { title })) : ref.delete());
      const event = await recordChange(`events/${business.id}-${eventIndex}`, write);
      if (!event.data.before.exists && !event.data.after.exists) continue;
      if (deliveryRank % 2 === 0) await functions.onEventWritten.run(event);
      deliveries.push({ event, deliveryRank });
    }
    deliveries.sort((first, second) => first.deliveryRank - second.deliveryRank);
    for (const { event } of deliveries) await functions.onEventWritten.run(event);

    const { upcomingItems } = await readBusiness(business);
    await rebuildUpcomingItems(dependencies, business.id);
    expect(upcomingItems).toEqual((await readBusiness(business)).upcomingItems);
  }

  await fc.assert(fc.asyncProperty(writes, checkWrites), { seed: 20270110, numRuns: 12 });
});

test('a trigger whose write was already seen does not write again', async () => {
  const business = await addBusiness();
  const event = await recordChange(`events/${randomUUID()}`, (ref) => ref.set(buildEventDocument(business)));
  await functions.onEventWritten.run(event);
  const { updatedAtMs } = await readBusiness(business);

  await functions.onEventWritten.run(event);

  expect((await readBusiness(business)).updatedAtMs).toBe(updatedAtMs);
});

describe('the largest valid items, at twice the quota', () => {
  const business = {
    id: 'largest',
    name: 'The Copper Pelican',
    category: 'bar',
    cityId: 'city',
    timezone: 'America/Chicago',
    lat: 30,
    lng: -90,
  };
  const longId = 'a'.repeat(200);
  const buildText = (length) => '🦞'.repeat(length);
  const buildModels = (count, buildDocument) =>
    Array.from({ length: count }, (_, index) => ({
      id: longId,
      ...convertTimestamps(buildDocument(index)),
      startMs: Date.now(),
      endMs: Date.now() + DAY_MS,
    }));
  const items = {
    specials: buildModels(100, () => buildSpecialDocument(business, { title: buildText(60), deal: buildText(200) })),
    events: buildModels(2000, (index) =>
      buildEventDocument(business, {
        title: buildText(80),
        locationLabel: buildText(80),
        seriesId: longId,
        lat: index / 25,
        lng: 0,
      }),
    ),
    popups: buildModels(2000, (index) => buildPopupDocument(business, { label: buildText(80), lat: -index / 25 })),
  };
  const fields = buildUpcomingFields(items, Date.now());
  const businessDocument = buildBusinessDocument({ ...business, ...fields }, Date.now());

  test.each([
    ['businesses', businessDocument],
    ['mapEntries', buildMapEntry(businessDocument)],
    ['futureEvents', buildFutureEventsDocument(items.events)],
  ])('still fit in a document of %s', async (collectionName, document) => {
    const documentPath = `${collectionName}/${business.id}`;

    await firestore.doc(documentPath).set(document);

    expect(Buffer.byteLength(JSON.stringify(await readDocument(documentPath)))).toBeLessThan(1024 * 1024);
  });

  // The nightly refresh would otherwise rebuild it in the tests below.
  afterAll(() => firestore.doc(`businesses/${business.id}`).delete());

  test('are marked as truncated', () => {
    expect(fields.upcomingItems.isTruncated).toBe(true);
  });
});

describe('the nightly refresh', () => {
  test('adds an event that has come within 14 days', async () => {
    const business = await addBusiness();
    await seed.addEvent(business, { title: 'Distant', startMs: Date.now() + 14.5 * DAY_MS });
    dependencies.clock.setNowMs(Date.now() + DAY_MS);

    await functions.refreshUpcomingItems.run();

    expect((await readBusiness(business)).upcomingItems.events).toMatchObject([{ title: 'Distant' }]);
  });

  test('catches up after nights on which it did not run', async () => {
    const business = await addBusiness();
    await seed.addEvent(business, { title: 'Distant', startMs: Date.now() + 15 * DAY_MS });
    dependencies.clock.setNowMs(Date.now() + 10 * DAY_MS);

    await functions.refreshUpcomingItems.run();

    expect((await readBusiness(business)).upcomingItems.events).toMatchObject([{ title: 'Distant' }]);
  });

  test('removes a popup that has ended', async () => {
    const business = await addBusiness();
    await seed.addPopup(business);
    dependencies.clock.setNowMs(Date.now() + DAY_MS);

    await functions.refreshUpcomingItems.run();

    expect(await readBusiness(business)).toMatchObject({ hasUpcomingItems: false, itemCounts: { popups: 0 } });
  });

  test('removes a past one-time special', async () => {
    const business = await addBusiness();
    await seed.addSpecial(business, {
      kind: 'one_time',
      days: [],
      date: getCalendarDate(Date.now(), business.timezone),
    });
    dependencies.clock.setNowMs(Date.now() + 4 * DAY_MS);

    await functions.refreshUpcomingItems.run();

    expect((await readBusiness(business)).hasUpcomingItems).toBe(false);
  });

  test('does not write an unchanged business', async () => {
    const business = await addBusiness();
    await seed.addEvent(business);
    const { updatedAtMs } = await readBusiness(business);

    await functions.refreshUpcomingItems.run();

    expect((await readBusiness(business)).updatedAtMs).toBe(updatedAtMs);
  });
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getMemberDocumentId } from '../../functions/shared/documents';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { buildSavedEventCopy } from '../../functions/shared/savedEvents';
import { setUpServer } from '../support/server';
import { getDateAhead, getTimeAhead } from '../support/time';

const { dependencies, firestore, functions, seed, findDocuments, readDocument, recordChange } = setUpServer();
const { sentMessages } = dependencies.pushGateway;

const START_MS = getTimeAhead(1, '21:00');
const LATER_TIMES = { start: new Date(START_MS + HOUR_MS), end: new Date(START_MS + 3 * HOUR_MS) };

let city, business, event, member, savedEventPath;

async function seedSavedEvent() {
  business = await seed.addBusiness(city);
  event = await seed.addEvent(business, { startMs: START_MS });
  savedEventPath = `savedEvents/${(await seed.addSavedEvent(member, event, business)).id}`;
}

beforeEach(async () => {
  city = await seed.addCity();
  member = await seed.addDocument('users', { pushToken: randomUUID() });
  dependencies.clock.setNowMs(getTimeAhead(0, '12:00'));
  await seedSavedEvent();
});

// Each of these writes at once, and resolves to a function that delivers the write's trigger.
async function writeEvent(write) {
  const change = await recordChange(`events/${event.id}`, write);
  return () => functions.syncSavedEventsOfEvent.run(change);
}

async function writeBusiness(fields) {
  const change = await recordChange(`businesses/${business.id}`, (businessRef) => businessRef.update(fields));
  return () => functions.syncSavedEventsOfBusiness.run(change);
}

async function writeSavedEvent(write) {
  const change = await recordChange(savedEventPath, write);
  return () => functions.syncNewSavedEvent.run(change);
}

async function runTrigger(triggerPromise) {
  const deliverTrigger = await triggerPromise;
  await deliverTrigger();
}

const writeEventFields = (fields) => writeEvent((eventRef) => eventRef.update(fields));
const writeEventDeletion = () => writeEvent((eventRef) => eventRef.delete());
const updateEvent = (fields) => runTrigger(writeEventFields(fields));
const updateBusiness = (fields) => runTrigger(writeBusiness(fields));
const readSavedEvent = () => readDocument(savedEventPath);

describe('the saved copy', () => {
  test('follows an edit of the event', async () => {
    await updateEvent({ title: 'Music trivia', cover: 5, ...LATER_TIMES });

    expect(await readSavedEvent()).toMatchObject({ title: 'Music trivia', cover: 5, startMs: START_MS + HOUR_MS });
  });

  test('follows a cancellation', async () => {
    await updateEvent({ status: 'cancelled' });

    expect(await readSavedEvent()).toMatchObject({ status: 'cancelled' });
  });

  test('keeps the title of a deleted event, and records the removal', async () => {
    await runTrigger(writeEventDeletion());

    expect(await readSavedEvent()).toMatchObject({
      status: 'removed',
      title: event.title,
      removedAtMs: expect.any(Number),
    });
  });

  test('is unchanged by a deletion delivered again', async () => {
    const deliverTrigger = await writeEventDeletion();
    await deliverTrigger();
    const expectedCopy = await readSavedEvent();

    await deliverTrigger();

    expect(await readSavedEvent()).toEqual(expectedCopy);
  });

  test('is not recreated after the member has removed it', async () => {
    const deliverTrigger = await writeSavedEvent(() => seed.addSavedEvent(member, event, business));
    await firestore.doc(savedEventPath).delete();

    await deliverTrigger();

    expect(await readSavedEvent()).toBeNull();
  });

  test('omits edits to a hidden event', async () => {
    await updateEvent({ hidden: true, title: 'Edited while hidden' });

    expect(await readSavedEvent()).toMatchObject({ status: 'unavailable', title: event.title });
  });

  test('follows a new business name', async () => {
    await updateBusiness({ name: 'The Brass Pelican' });

    expect(await readSavedEvent()).toMatchObject({ businessName: 'The Brass Pelican' });
  });

  test('is marked when the business closes on its day', async () => {
    await updateBusiness({ closedDates: [getDateAhead(1)] });

    expect(await readSavedEvent()).toMatchObject({ status: 'closed' });
  });

  test('is unavailable while the business is hidden', async () => {
    await updateBusiness({ hidden: true });

    expect(await readSavedEvent()).toMatchObject({ status: 'unavailable' });
  });

  test('is scheduled again when the business is restored', async () => {
    await updateBusiness({ hidden: true });
    await updateBusiness({ hidden: false });

    expect(await readSavedEvent()).toMatchObject({ status: 'scheduled' });
  });

  test.each(['new', 'overwritten'])('is corrected when a %s one holds outdated fields', async (kind) => {
    if (kind === 'new') await firestore.doc(savedEventPath).delete();

    await runTrigger(writeSavedEvent(() => seed.addSavedEvent(member, { ...event, title: 'Old title' }, business)));

    expect(await readSavedEvent()).toMatchObject({ title: event.title });
  });

  test('follows an edit that is reverted while its trigger is between its read and its commit', async () => {
    const deliverTrigger = await writeEventFields({ status: 'cancelled' });
    const batch = firestore.batch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () => updateEvent({ status: 'scheduled' }).then(commitBatch);
    jest.spyOn(firestore, 'batch').mockReturnValueOnce(batch);

    await deliverTrigger();

    expect(await readSavedEvent()).toMatchObject({ status: 'scheduled' });
  });

  test('is updated for each of 450 members', async () => {
    const batch = firestore.batch();
    for (let index = 1; index < 450; index += 1) {
      const userId = `member-${index}`;
      const copy = { userId, eventId: event.id, ...buildSavedEventCopy(event, business) };
      batch.set(firestore.doc(`savedEvents/${getMemberDocumentId(userId, event.id)}`), copy);
    }
    await batch.commit();

    await updateEvent({ status: 'cancelled' });

    expect(await findDocuments('savedEvents', { eventId: event.id, status: 'cancelled' })).toHaveLength(450);
  });

  test('has the last values whatever the order and repetition of triggers', async () => {
    const deliveryOrders = fc.shuffledSubarray([0, 1, 2, 3, 0, 1, 2, 3], { minLength: 8 });
    const property = fc.asyncProperty(deliveryOrders, async (deliveryOrder) => {
      await seedSavedEvent();
      const triggers = [
        await writeEventFields({ title: 'First title', hidden: true }),
        await writeBusiness({ name: 'First name', hidden: true }),
        await writeEventFields({ title: 'Last title', hidden: false }),
        await writeBusiness({ name: 'Last name', hidden: false }),
      ];

      for (const index of deliveryOrder) await triggers[index]();

      expect(await readSavedEvent()).toMatchObject({
        title: 'Last title',
        businessName: 'Last name',
        status: 'scheduled',
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 4 });
  });
});

describe('a member who saved the event', () => {
  test('is notified of a cancellation', async () => {
    await updateEvent({ status: 'cancelled' });

    expect(sentMessages).toMatchObject([
      { token: member.pushToken, title: 'Cancelled: Gulf Coast trivia', data: { eventId: event.id } },
    ]);
  });

  test('is notified of a new start time, in the timezone of the city', async () => {
    await updateEvent(LATER_TIMES);

    expect(sentMessages).toMatchObject([
      { title: 'New time: Gulf Coast trivia', body: 'Tomorrow at 10 PM · The Copper Pelican' },
    ]);
  });

  test('is notified when the business closes on its day', async () => {
    await updateBusiness({ closedDates: [getDateAhead(1)] });

    expect(sentMessages).toMatchObject([{ body: 'Tomorrow at 9 PM · The Copper Pelican is closed' }]);
  });

  test('is notified when a cancellation is withdrawn', async () => {
    await updateEvent({ status: 'cancelled' });
    await updateEvent({ status: 'scheduled' });

    expect(sentMessages.at(-1).title).toBe('Back on: Gulf Coast trivia');
  });

  test('is notified once when the trigger is delivered twice at the same time', async () => {
    const deliverTrigger = await writeEventFields({ status: 'cancelled' });

    await Promise.all([deliverTrigger(), deliverTrigger()]);

    expect(sentMessages).toHaveLength(1);
  });

  test('is notified once when another trigger applies the change first', async () => {
    const deliverTrigger = await writeEventFields({ status: 'cancelled' });

    await updateBusiness({ name: 'The Brass Pelican' });
    await deliverTrigger();

    expect(sentMessages).toHaveLength(1);
  });

  test('is not notified again when a cancelled event is hidden and restored', async () => {
    await updateEvent({ status: 'cancelled' });
    await updateEvent({ hidden: true });
    await updateEvent({ hidden: false });

    expect(sentMessages).toHaveLength(1);
  });

  test.each([
    ['a new title', { title: 'Music trivia' }],
    ['a new end time', { end: LATER_TIMES.end }],
    ['a change to a hidden event', { hidden: true, status: 'cancelled' }],
  ])('is not notified of %s', async (_, fields) => {
    await updateEvent(fields);

    expect(sentMessages).toEqual([]);
  });

  test('is not notified once the event has ended', async () => {
    dependencies.clock.setNowMs(event.endMs);

    await updateEvent({ status: 'cancelled' });

    expect(sentMessages).toEqual([]);
  });

  test('is skipped without a push token', async () => {
    await firestore.doc(`users/${member.id}`).update({ pushToken: null });

    await updateEvent({ status: 'cancelled' });

    expect(sentMessages).toEqual([]);
  });
});

describe('a member who saved three dates of a series', () => {
  let series;

  beforeEach(async () => {
    const seriesId = randomUUID();
    series = [];
    for (const dayCount of [1, 8, 15]) {
      series.push(await seed.addEvent(business, { seriesId, startMs: getTimeAhead(dayCount, '21:00') }));
    }
    await Promise.all(series.map((seriesEvent) => seed.addSavedEvent(member, seriesEvent, business)));
  });

  function shiftTimes({ startMs, endMs }, shiftMs = HOUR_MS) {
    return { start: new Date(startMs + shiftMs), end: new Date(endMs + shiftMs) };
  }

  /** Updates each date with `getFields(event)`, and resolves to the functions that deliver their triggers. */
  function writeSeries(getFields) {
    return Promise.all(
      series.map(async (seriesEvent) => {
        const change = await recordChange(`events/${seriesEvent.id}`, (eventRef) =>
          eventRef.update(getFields(seriesEvent)),
        );
        return () => functions.syncSavedEventsOfEvent.run(change);
      }),
    );
  }

  async function updateSeries(getFields) {
    for (const deliverTrigger of await writeSeries(getFields)) await deliverTrigger();
  }

  test('is notified once of a move, with the soonest date, although triggers are unordered and repeated', async () => {
    const triggers = await writeSeries(shiftTimes);

    for (const index of [2, 0, 2, 1, 0]) await triggers[index]();

    expect(sentMessages).toMatchObject([
      {
        title: 'New time: Gulf Coast trivia',
        body: 'Tomorrow at 10 PM and 2 more dates · The Copper Pelican',
        data: { eventId: series[0].id },
      },
    ]);
  });

  test('is notified once of a cancellation whose triggers run at the same time', async () => {
    const triggers = await writeSeries(() => ({ status: 'cancelled' }));

    await Promise.all(triggers.map((deliverTrigger) => deliverTrigger()));

    expect(sentMessages).toMatchObject([{ title: 'Cancelled: Gulf Coast trivia' }]);
  });

  test('is notified once when a move puts one date on a closed date', async () => {
    await updateBusiness({ closedDates: [getDateAhead(9)] });

    await updateSeries((seriesEvent) => shiftTimes(seriesEvent, DAY_MS));

    expect(sentMessages).toMatchObject([{ title: 'Schedule change: Gulf Coast trivia' }]);
  });

  test('is notified again of a second edit', async () => {
    await updateSeries(shiftTimes);
    await updateSeries(() => ({ status: 'cancelled' }));

    expect(sentMessages).toHaveLength(2);
  });

  test('is notified separately of an event outside the series', async () => {
    await writeEventFields({ status: 'cancelled' });

    await updateSeries(() => ({ status: 'cancelled' }));

    expect(sentMessages.map(({ data }) => data.eventId).sort()).toEqual([event.id, series[0].id].sort());
  });

  test('does not share the notification with a member who saved one date', async () => {
    const otherMember = await seed.addDocument('users', { pushToken: randomUUID() });
    await seed.addSavedEvent(otherMember, series[0], business);

    await updateSeries(shiftTimes);

    expect(sentMessages.filter(({ token }) => token === otherMember.pushToken)).toMatchObject([
      { body: 'Tomorrow at 10 PM · The Copper Pelican' },
    ]);
  });
});

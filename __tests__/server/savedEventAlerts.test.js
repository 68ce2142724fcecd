import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { LATER_TIMES, setUpSavedEventServer } from '../support/savedEventServer';
import { getDateAhead, getTimeAhead } from '../support/time';

const { fixture, dependencies, firestore, seed, updateBusiness, updateEvent, writeEventFields } =
  setUpSavedEventServer();
const { sentMessages } = dependencies.pushGateway;

describe('a member who saved the event', () => {
  test('is notified of a cancellation', async () => {
    await updateEvent({ status: 'cancelled' });

    expect(sentMessages).toMatchObject([
      { token: fixture.member.pushToken, title: 'Cancelled: Gulf Coast trivia', data: { eventId: fixture.event.id } },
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
    dependencies.clock.setNowMs(fixture.event.endMs);

    await updateEvent({ status: 'cancelled' });

    expect(sentMessages).toEqual([]);
  });

  test('is skipped without a push token', async () => {
    await firestore.doc(`users/${fixture.member.id}`).update({ pushToken: null });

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
      series.push(await seed.addEvent(fixture.business, { seriesId, startMs: getTimeAhead(dayCount, '21:00') }));
    }
    await Promise.all(series.map((seriesEvent) => seed.addSavedEvent(fixture.member, seriesEvent, fixture.business)));
  });

  function shiftTimes({ startMs, endMs }, shiftMs = HOUR_MS) {
    return { start: new Date(startMs + shiftMs), end: new Date(endMs + shiftMs) };
  }

  /** Updates each date with `getFields(event)`, and resolves to the functions that deliver their triggers. */
  function writeSeries(getFields) {
    return Promise.all(series.map((seriesEvent) => writeEventFields(getFields(seriesEvent), seriesEvent)));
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

    expect(sentMessages.map(({ data }) => data.eventId).sort()).toEqual([fixture.event.id, series[0].id].sort());
  });

  test('does not share the notification with a member who saved one date', async () => {
    const otherMember = await seed.addDocument('users', { pushToken: randomUUID() });
    await seed.addSavedEvent(otherMember, series[0], fixture.business);

    await updateSeries(shiftTimes);

    expect(sentMessages.filter(({ token }) => token === otherMember.pushToken)).toMatchObject([
      { body: 'Tomorrow at 10 PM · The Copper Pelican' },
    ]);
  });
});

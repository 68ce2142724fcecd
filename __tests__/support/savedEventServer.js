import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../functions/shared/durations';
import { setUpServer } from './server';
import { getTimeAhead } from './time';

export const START_MS = getTimeAhead(1, '21:00');
export const LATER_TIMES = { start: new Date(START_MS + HOUR_MS), end: new Date(START_MS + 3 * HOUR_MS) };

export async function runTrigger(triggerPromise) {
  const deliverTrigger = await triggerPromise;
  await deliverTrigger();
}

/**
 * `setUpServer` with a member who saved an event at START_MS in `fixture`, and the clock at noon on
 * the day before. Each `write…` function writes at once, and resolves to a function that delivers the
 * write's trigger. Each `update…` function does both.
 */
export function setUpSavedEventServer() {
  const server = setUpServer();
  const { dependencies, functions, seed, recordChange } = server;
  const fixture = {};

  async function seedSavedEvent() {
    fixture.business = await seed.addBusiness(fixture.city);
    fixture.event = await seed.addEvent(fixture.business, { startMs: START_MS });
    const { id } = await seed.addSavedEvent(fixture.member, fixture.event, fixture.business);
    fixture.savedEventPath = `savedEvents/${id}`;
  }

  beforeEach(async () => {
    fixture.city = await seed.addCity();
    fixture.member = await seed.addDocument('users', { pushToken: randomUUID() });
    dependencies.clock.setNowMs(getTimeAhead(0, '12:00'));
    await seedSavedEvent();
  });

  async function writeEvent(write, event = fixture.event) {
    const change = await recordChange(`events/${event.id}`, write);
    return () => functions.syncSavedEventsOfEvent.run(change);
  }

  async function writeBusiness(fields) {
    const change = await recordChange(`businesses/${fixture.business.id}`, (businessRef) => businessRef.update(fields));
    return () => functions.syncSavedEventsOfBusiness.run(change);
  }

  const writeEventFields = (fields, event) => writeEvent((eventRef) => eventRef.update(fields), event);

  return {
    ...server,
    fixture,
    seedSavedEvent,
    writeBusiness,
    writeEventFields,
    writeEventDeletion: () => writeEvent((eventRef) => eventRef.delete()),
    updateEvent: (fields) => runTrigger(writeEventFields(fields)),
    updateBusiness: (fields) => runTrigger(writeBusiness(fields)),
  };
}

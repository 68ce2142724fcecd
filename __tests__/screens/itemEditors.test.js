/** @jest-environment ./__tests__/support/timezoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../functions/shared/durations';
import { MAX_ITEM_COUNT } from '../../functions/shared/limits';
import { REQUEST_TIMEOUT_MS } from '../../services/requests';
import { fillField, pickDateTime, press, waitForRemoval } from '../support/interactions';
import { pickLocation } from '../support/locationPicker';
import { seedOwner } from '../support/ownerScreens';
import { findDocuments, firestore, readDocument, seed } from '../support/renderApp';
import { getDateAhead, getTimeAhead, parseCityTime } from '../support/time';

async function findItems(collectionName, business) {
  const items = await findDocuments(collectionName, { businessId: business.id });
  return items.sort((first, second) => first.startMs - second.startMs);
}

async function fillEvent() {
  await fillField('Title', 'Gulf Coast trivia');
  await press('Trivia');
}

/** Presses `name` with REQUEST_TIMEOUT_MS reduced to 0, and waits for the timeout's message. */
async function pressUntilTimeout(name) {
  const realSetTimeout = setTimeout;
  // Not jest.spyOn, because Testing Library takes a mocked setTimeout for fake timers.
  globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
    realSetTimeout(callback, delayMs === REQUEST_TIMEOUT_MS ? 0 : delayMs, ...callbackArguments);
  try {
    await press(name);
    await screen.findByRole('alert', { name: /taking too long/ });
  } finally {
    globalThis.setTimeout = realSetTimeout;
  }
}

// In sequence, because concurrent triggers on one business stall on the emulator's locks.
async function seedWeeklyEvents(business) {
  const events = [];
  for (const dayCount of [2, 9, 16]) {
    events.push(await seed.addEvent(business, { startMs: getTimeAhead(dayCount, '19:00'), seriesId: business.id }));
  }
  return events;
}

describe('the phone’s timezone', () => {
  test('picking January 15 at 19:30 stores 2027-01-15, not the UTC date', async () => {
    globalThis.setDeviceTimezone('America/Chicago');
    const { business, openRoute } = await seedOwner();
    await openRoute('SpecialEditor', {}, { nowMs: parseCityTime('2027-01-14 19:30') });

    await fillField('Deal', '$5 frozen daiquiris');
    await press('One time', 'radio');
    await pickDateTime('Date', '2027-01-15');
    await pickDateTime('Start time', '19:30');
    await press('Post special');

    await screen.findByText('Special posted');
    expect(await findItems('specials', business)).toMatchObject([{ date: '2027-01-15', start: '19:30', days: [] }]);
  });

  test('a phone set to Tokyo stores 21:00 in the city’s timezone', async () => {
    globalThis.setDeviceTimezone('Asia/Tokyo');
    const { business, openRoute } = await seedOwner();
    await openRoute('EventEditor');

    await fillEvent();
    await pickDateTime('Start date', getDateAhead(3));
    await pickDateTime('Start time', '21:00');
    await press('Post event');

    await screen.findByText('Event posted');
    expect(new Date().getTimezoneOffset()).toBe(-9 * 60);
    expect(await findItems('events', business)).toMatchObject([{ startMs: getTimeAhead(3, '21:00') }]);
  });
});

describe('specials', () => {
  test('a special needs only its deal, which the preview shows as it is typed', async () => {
    const { business, openRoute } = await seedOwner();
    await openRoute('Specials');

    await press('New special');
    await fillField('Deal', '$1 oysters');
    await screen.findByText('$1 oysters');
    await press('Post special');

    await screen.findByRole('button', { name: 'Edit: Happy hour' });
    await screen.findByText('Special posted');
    expect(await findItems('specials', business)).toMatchObject([{ title: 'Happy hour', deal: '$1 oysters' }]);
  });

  test('an error about the days clears when a day is picked', async () => {
    const { business, openRoute } = await seedOwner();
    const special = await seed.addSpecial(business, { days: [1] });
    await openRoute('SpecialEditor', { specialId: special.id });
    await press('Monday', 'checkbox');
    await press('Save changes');
    await screen.findByRole('alert', { name: /Pick at least one day/ });

    await press('Friday', 'checkbox');

    await waitForRemoval('Pick at least one day');
  });

  test('saving a special confirms it', async () => {
    const { business, openRoute } = await seedOwner();
    const special = await seed.addSpecial(business, { confirmedAt: new Date(Date.now() - 40 * DAY_MS) });
    await openRoute('SpecialEditor', { specialId: special.id });

    await press('Save changes');

    await screen.findByText('Changes saved');
    expect((await readDocument(`specials/${special.id}`)).confirmedAtMs).toBeGreaterThan(Date.now() - DAY_MS);
  });

  test('going back with unsaved changes asks first and keeps them', async () => {
    const { openRoute } = await seedOwner();
    await openRoute('SpecialEditor');
    await fillField('Deal', '$1 oysters');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Deal')).toHaveDisplayValue('$1 oysters');
  });

  test('a business at its quota is told the limit instead of getting a form', async () => {
    const { openRoute } = await seedOwner({ itemCounts: { ...MAX_ITEM_COUNT } });

    await openRoute('SpecialEditor');

    expect(await screen.findByText('You’ve reached 50 specials')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Deal')).not.toBeOnTheScreen();
  });
});

describe('events', () => {
  test('an event keeps its photo and its off-site location', async () => {
    const { business, openRoute } = await seedOwner();
    await openRoute('EventEditor');

    await fillEvent();
    await press('Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await press('Somewhere else', 'switch');
    await pickLocation('Location', { lat: 29.965, lng: -90.05 });
    await fillField('Spot name (optional)', 'Crescent Park');
    await press('Post event');

    await screen.findByText('Event posted');
    const [event] = await findItems('events', business);
    expect(event).toMatchObject({ lat: 29.965, lng: -90.05, locationLabel: 'Crescent Park' });
    expect(await readDocument(event.photoUrl.slice(1))).toMatchObject({ businessId: business.id });
  });

  test('a weekly event can be posted for 26 weeks and no more', async () => {
    const { business, openRoute } = await seedOwner();
    await openRoute('EventEditor');

    await fillEvent();
    await press('Repeats weekly', 'switch');
    for (let weekCount = 12; weekCount < 26; weekCount += 1) await press('One week more');
    await screen.findByRole('button', { name: 'One week more', disabled: true });
    await press('Post event');

    await screen.findByText('Event posted for 26 weeks');
    const events = await findItems('events', business);
    expect(events.map(({ seriesId }) => seriesId)).toEqual(Array(26).fill(events[0].id));
  });

  test('changing following weeks leaves earlier ones alone', async () => {
    const { business, openRoute } = await seedOwner();
    const [, secondEvent] = await seedWeeklyEvents(business);
    await openRoute('EventEditor', { eventId: secondEvent.id });

    await pickDateTime('Start time', '20:00');
    await press('Change following weeks too', 'switch');
    await press('Save changes');

    await screen.findByText('Changes saved');
    expect((await findItems('events', business)).map(({ startMs }) => startMs)).toEqual([
      getTimeAhead(2, '19:00'),
      getTimeAhead(9, '20:00'),
      getTimeAhead(16, '20:00'),
    ]);
  });

  test('deleting this and following weeks leaves earlier ones', async () => {
    const { business, openRoute } = await seedOwner();
    const [firstEvent, secondEvent] = await seedWeeklyEvents(business);
    await openRoute('EventEditor', { eventId: secondEvent.id });

    await press('Delete this and following');
    await press('Delete');

    await screen.findByText('2 events deleted');
    expect(await findItems('events', business)).toMatchObject([{ id: firstEvent.id }]);
  });
});

describe('a save that fails', () => {
  test('a refusal keeps what was typed, and a retry saves one event', async () => {
    const { business, openRoute } = await seedOwner();
    const businessRef = firestore.doc(`businesses/${business.id}`);
    await openRoute('EventEditor');
    await fillEvent();
    await businessRef.update({ hidden: true });

    await press('Post event');
    await screen.findByRole('alert', { name: /That wasn’t allowed/ });
    await businessRef.update({ hidden: false });
    await press('Post event');

    await screen.findByText('Event posted');
    expect(await findItems('events', business)).toMatchObject([{ title: 'Gulf Coast trivia' }]);
  });

  test('a retry after a dropped connection saves only the weeks last chosen', async () => {
    const { business, openRoute } = await seedOwner();
    const app = await openRoute('EventEditor');
    await fillEvent();
    await press('Repeats weekly', 'switch');
    for (let weekCount = 12; weekCount > 3; weekCount -= 1) await press('One week fewer');
    await app.setConnected(false);

    await pressUntilTimeout('Post event');
    await press('One week fewer');
    await press('Post event');
    await app.setConnected(true);

    await screen.findByText('Event posted for 2 weeks');
    expect(await findItems('events', business)).toHaveLength(2);
  });

  test('offline, the form keeps its text and cannot be posted', async () => {
    const { openRoute } = await seedOwner();
    const app = await openRoute('SpecialEditor');
    await fillField('Deal', '$1 oysters');

    await app.setOnline(false);

    expect(await screen.findByRole('button', { name: 'Post special', disabled: true })).toBeOnTheScreen();
    expect(screen.getByLabelText('Deal')).toHaveDisplayValue('$1 oysters');
  });
});

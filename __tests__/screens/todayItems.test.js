import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../functions/shared/durations';
import { pickDateTime, press, waitForRemoval } from '../support/interactions';
import { seedOwner } from '../support/ownerScreens';
import { findDocuments, firestore, readDocument, seed, waitForDocument } from '../support/renderApp';
import { getDateAhead, getTimeAhead } from '../support/time';

const TRUCK = { name: 'Roux on Wheels', category: 'food_truck', address: null };
const MARIGNY = { lat: 29.965, lng: -90.05 };
const IN_MARIGNY = { location: { position: MARIGNY } };

function seedActivePopup(business) {
  return seed.addPopup(business, { startMs: getTimeAhead(1, '17:00'), endMs: getTimeAhead(1, '21:00') });
}

describe('today’s exceptions', () => {
  test('"Sold out" marks a special for the service day, and can be undone', async () => {
    const { business, openRoute } = await seedOwner();
    const special = await seed.addSpecial(business, { start: '22:00', end: '02:00' });
    await openRoute('Dashboard', {}, { nowMs: getTimeAhead(2, '01:00') });

    await press('Sold out: Happy hour');
    await waitForDocument(`specials/${special.id}`, { soldOutDate: getDateAhead(1) });
    await press('Undo sold out: Happy hour');

    await waitForDocument(`specials/${special.id}`, { soldOutDate: null });
  });

  test('"Cancel" cancels an event, and can be undone', async () => {
    const { business, openRoute } = await seedOwner();
    const event = await seed.addEvent(business, { startMs: getTimeAhead(1, '21:00') });
    await openRoute('Dashboard');

    await press('Cancel: Gulf Coast trivia');
    await waitForDocument(`events/${event.id}`, { status: 'cancelled' });
    await press('Undo cancel: Gulf Coast trivia');

    await waitForDocument(`events/${event.id}`, { status: 'scheduled' });
  });

  test('a refused "Cancel" says so and rolls back', async () => {
    const { business, openRoute } = await seedOwner();
    await seed.addEvent(business, { startMs: getTimeAhead(1, '21:00') });
    await openRoute('Events');
    await screen.findByText('Gulf Coast trivia');
    await firestore.doc(`businesses/${business.id}`).update({ ownerIds: [] });

    await press('Cancel: Gulf Coast trivia');

    expect(await screen.findByText(/That wasn’t allowed/)).toBeOnTheScreen();
    await waitForRemoval('Cancelled');
  });

  test('a hidden event shows the moderator’s reason', async () => {
    const { business, openRoute } = await seedOwner();
    const moderation = { hidden: true, hiddenBy: 'moderator', hiddenReason: 'No open-bar offers' };
    await seed.addEvent(business, { startMs: getTimeAhead(1, '21:00'), ...moderation });

    await openRoute('Events');

    expect(await screen.findByText('No open-bar offers')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('answering "Still correct?" confirms a special', async () => {
    const { business, openRoute } = await seedOwner();
    const special = await seed.addSpecial(business, { confirmedAt: new Date(Date.now() - 31 * DAY_MS) });
    await openRoute('Dashboard');

    await press('Yes, it is');

    await screen.findByText('Happy hour confirmed');
    expect((await readDocument(`specials/${special.id}`)).confirmedAtMs).toBeGreaterThan(Date.now() - DAY_MS);
  });

  test('a series that is running out is extended in one tap', async () => {
    const { business, openRoute } = await seedOwner();
    await seed.addEvent(business, { startMs: getTimeAhead(3, '19:00'), seriesId: business.id });
    await openRoute('Dashboard');

    await press('Add 12 weeks');

    await screen.findByText('Added 12 more weeks');
    expect(await findDocuments('events', { seriesId: business.id })).toHaveLength(13);
  });

  test('"Let it end" removes the offer to extend', async () => {
    const { business, openRoute } = await seedOwner();
    await seed.addEvent(business, { startMs: getTimeAhead(3, '19:00'), seriesId: business.id });
    await openRoute('Dashboard');

    await press('Let it end');

    await waitForRemoval('Keep it going?');
  });
});

describe('trucks', () => {
  test('"I’m here" creates a popup at the phone’s position in two taps', async () => {
    const { business, openRoute } = await seedOwner(TRUCK);
    await openRoute('Dashboard', {}, IN_MARIGNY);

    await press('I’m here');
    await press('Put me on the map');

    await screen.findByText('You’re on the map');
    expect(await findDocuments('popups', { businessId: business.id })).toMatchObject([
      { ...MARIGNY, date: getDateAhead(1), startMs: getTimeAhead(1, '18:00'), endMs: getTimeAhead(1, '21:00') },
    ]);
  });

  test('with location denied, a recent location puts the truck on the map', async () => {
    const { business, openRoute } = await seedOwner(TRUCK);
    await seed.addPopup(business, { label: 'Crescent Park', ...MARIGNY, startMs: getTimeAhead(-3, '12:00') });
    await openRoute('ImHere', {}, { location: { permission: 'denied' } });

    await screen.findByText(/Location is off for Flambeau/);
    await press('Crescent Park');
    await press('Put me on the map');

    await screen.findByText('You’re on the map');
    expect(await findDocuments('popups', { businessId: business.id, date: getDateAhead(1) })).toMatchObject([
      { label: 'Crescent Park', ...MARIGNY },
    ]);
  });

  test('"I’ve moved" moves the active popup and keeps its times', async () => {
    const { business, openRoute } = await seedOwner(TRUCK);
    const { id, startMs, endMs } = await seedActivePopup(business);
    await openRoute('Dashboard', {}, IN_MARIGNY);

    await press('I’ve moved');
    await press('Move my pin');

    await screen.findByText('Your pin has moved');
    expect(await findDocuments('popups', { businessId: business.id })).toMatchObject([
      { id, startMs, endMs, ...MARIGNY },
    ]);
  });

  test('leaving early ends the popup now, and can be undone', async () => {
    const { business, openRoute } = await seedOwner(TRUCK);
    const popup = await seedActivePopup(business);
    await openRoute('Dashboard');

    await press('Leave early: Jackson Square');
    await screen.findByText('You’ve left Jackson Square');
    expect((await readDocument(`popups/${popup.id}`)).endMs).toBe(getTimeAhead(1, '18:00'));
    await press('Undo');

    await waitForDocument(`popups/${popup.id}`, { endMs: popup.endMs });
  });

  test('a future stop takes the phone’s position only after confirmation', async () => {
    const { business, openRoute } = await seedOwner(TRUCK);
    await openRoute('PopupEditor', {}, IN_MARIGNY);
    await pickDateTime('Date', getDateAhead(5));

    await press('Post stop');
    await press('Choose another');
    expect(await findDocuments('popups', { businessId: business.id })).toEqual([]);
    await press('Post stop');
    await press('Use this spot');

    await screen.findByText('Stop posted');
    expect(await findDocuments('popups', { businessId: business.id })).toMatchObject([
      { ...MARIGNY, date: getDateAhead(5) },
    ]);
  });

  test('a weekly stop repeats as far as the 30 days allow', async () => {
    const { business, openRoute } = await seedOwner(TRUCK);
    const popup = await seed.addPopup(business, { startMs: getTimeAhead(5, '11:00') });
    await openRoute('PopupEditor', { popupId: popup.id });

    await press('Repeats weekly', 'switch');
    await press('Save changes');

    await screen.findByText('Stop posted for 4 weeks');
    const popups = await findDocuments('popups', { businessId: business.id });
    expect(popups.map(({ date }) => date).sort()).toEqual([5, 12, 19, 26].map(getDateAhead));
  });
});

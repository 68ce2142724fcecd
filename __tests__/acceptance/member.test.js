import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { SCHEDULE_ROUTE, seedMember } from '../support/member';
import { firestore, renderApp, seed } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';

test('acceptance 6: a guest who taps Save signs in, and finds the event in Schedule', async () => {
  const { city, addEvent } = await seedMember();
  const event = await addEvent();
  await renderApp({ city, route: ['Event', { eventId: event.id }] });

  await press('Save');
  await signInByEmail(`${randomUUID()}@example.com`);
  await press('Back');
  await press('Schedule', 'tab');

  expect(await screen.findByRole('button', { name: /^Gulf Coast trivia, The Copper Pelican/ })).toBeOnTheScreen();
});

test('acceptance 7: offline, Schedule shows both saved events under the banner, and Follow is disabled', async () => {
  const { business, addSavedEvent, renderAsMember } = await seedMember();
  await addSavedEvent({ title: 'Brass band' });
  await addSavedEvent({ title: 'Karaoke' });
  const app = await renderAsMember(['Business', { businessId: business.id }]);
  await screen.findByRole('button', { name: 'Saved Karaoke' });
  await press('Back');

  await app.setOnline(false);
  await press('Schedule', 'tab');

  expect(await screen.findByText('Brass band')).toBeOnTheScreen();
  expect(screen.getByText('Karaoke')).toBeOnTheScreen();
  expect(screen.getByText('Showing saved data')).toBeOnTheScreen();

  app.navigate('Business', { businessId: business.id });

  expect(await screen.findByRole('button', { name: 'Follow' })).toBeDisabled();
  expect(screen.getByRole('alert', { name: /You’re offline/ })).toBeOnTheScreen();
});

test('acceptance 12: a deleted event shows "Event removed" once, and then leaves the Schedule', async () => {
  const { city, business, addSavedEvent, renderAsMember, waitForDocuments } = await seedMember();
  const owner = await seed.addUser(city);
  await firestore.doc(`businesses/${business.id}`).update({ ownerIds: [owner.id], claimed: true });
  const event = await addSavedEvent();
  await renderApp({ city, user: owner, route: ['EventEditor', { businessId: business.id, eventId: event.id }] });
  await press('Delete event');
  await press('Delete');
  await screen.findByText('Event deleted');

  await renderAsMember(SCHEDULE_ROUTE);

  expect(await screen.findByText('Event removed')).toBeOnTheScreen();

  await press('Map', 'tab');
  await press('Schedule', 'tab');

  expect(await screen.findByText('Save events to build your night.')).toBeOnTheScreen();
  expect(screen.queryByText('Event removed')).not.toBeOnTheScreen();
  await waitForDocuments('savedEvents', []);
});

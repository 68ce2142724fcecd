import { screen } from '@testing-library/react-native';
import { fillField, pickDateTime, press } from '../support/interactions';
import { seedOwner } from '../support/ownerScreens';
import { findDocuments } from '../support/renderApp';
import { getTimeAhead } from '../support/time';

async function submitEvent({ startTime, endTime }) {
  const { business, openRoute } = await seedOwner();
  await openRoute('EventEditor');
  await fillField('Title', 'Brass band');
  await press('Live music');
  await pickDateTime('Start time', startTime);
  await pickDateTime('End time', endTime);
  await press('Post event');
  return business;
}

test('acceptance 9: an event that ends before it starts shows an inline error and is not saved', async () => {
  const business = await submitEvent({ startTime: '21:00', endTime: '20:00' });

  expect(await screen.findByRole('alert', { name: /The end must be after the start/ })).toBeOnTheScreen();
  expect(await findDocuments('events', { businessId: business.id })).toEqual([]);
});

test('a 9 PM to 1 AM event ends on the next day without a date being picked', async () => {
  const business = await submitEvent({ startTime: '21:00', endTime: '01:00' });

  await screen.findByText('Event posted');
  expect(await findDocuments('events', { businessId: business.id })).toMatchObject([
    { title: 'Brass band', type: 'live_music', startMs: getTimeAhead(1, '21:00'), endMs: getTimeAhead(2, '01:00') },
  ]);
});

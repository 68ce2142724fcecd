import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { SAMPLE_PHOTO } from '../../dev/fakes/fakePhotoPicker';
import { MAX_PHOTO_COUNT } from '../../functions/shared/limits';
import { fillField, pickDateTime, press, waitForRemoval } from '../support/interactions';
import { pickLocation } from '../support/locationPicker';
import { renderAsOwner, waitForBusiness } from '../support/ownerScreens';
import { seed } from '../support/renderApp';
import { getDateAhead } from '../support/time';

const ANY_PHOTO_PATH = expect.stringMatching(/^\/photos\//);

describe('profile', () => {
  test('saves edits, including a tag that is still in its field', async () => {
    const { business } = await renderAsOwner('BusinessProfileEditor', { fields: { tags: ['patio', 'darts'] } });

    await fillField('Name', ' Blue Heron 🪶 ');
    await press('Remove darts');
    await fillField('Tags', 'crawfish');
    await fillField('Phone (optional)', '(504) 555-0142');
    await press('Save changes');

    await waitForBusiness(business, { name: 'Blue Heron 🪶', tags: ['patio', 'crawfish'], phone: '(504) 555-0142' });
  });

  test('moves the business to a new address', async () => {
    const { business } = await renderAsOwner('BusinessProfileEditor');

    await pickLocation('Address', { lat: 29.965, lng: -90.052 });
    await press('Save changes');

    await waitForBusiness(business, { neighborhood: 'Marigny' });
  });

  test('asks a truck that becomes a restaurant for an address', async () => {
    await renderAsOwner('BusinessProfileEditor', { fields: { category: 'food_truck', address: null } });

    await press('Restaurant');
    await press('Save changes');

    expect(await screen.findByText('Choose your address')).toBeOnTheScreen();
  });

  test('keeps the edits of a save that lost the connection, and stores them on retry', async () => {
    const { app, business } = await renderAsOwner('BusinessProfileEditor');
    await fillField('Name', 'Roux on Wheels');
    await press('Food truck');
    await app.setConnected(false);
    await press('Save changes');
    await screen.findByText(/Check your connection/);

    await app.setConnected(true);
    await press('Save changes');

    await waitForBusiness(business, { name: 'Roux on Wheels', category: 'food_truck', address: null });
  });

  test('asks before discarding typed text', async () => {
    await renderAsOwner('BusinessProfileEditor');
    await fillField('Name', 'Blue Heron');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blue Heron');
  });
});

describe('hours', () => {
  test('copies lunch and overnight hours to another day', async () => {
    const { business } = await renderAsOwner('HoursEditor');

    await press('Set hours', 'radio');
    await pickDateTime('Closes', '15:00');
    await press('Add hours');
    await pickDateTime('Closes again', '02:00');
    await press('Copy to other days');
    await press('Friday');
    await press('Copy to 1 day');
    await press('Save changes');

    const hours = [1, 5].flatMap((day) => [
      { day, open: '11:00', close: '15:00' },
      { day, open: '16:00', close: '02:00' },
    ]);
    await waitForBusiness(business, { hours });
  });

  test('restores the entered hours when a closed day reopens, also after its row was collapsed', async () => {
    await renderAsOwner('HoursEditor');
    await press('Set hours', 'radio');
    await pickDateTime('Closes', '15:00');
    await press('Closed', 'radio');
    await press('Tuesday, Closed');
    await press('Monday, Closed');

    await press('Set hours', 'radio');

    expect(await screen.findByRole('button', { name: /^Monday, 11\sAM\s–\s3\sPM$/ })).toBeOnTheScreen();
  });

  test('previews a business that never closes', async () => {
    await renderAsOwner('HoursEditor');

    await press('24 hours', 'radio');
    await press('Copy to other days');
    await press('Copy to every day');

    const previewAndDayCount = 1 + 7;
    expect(await screen.findAllByText('Open 24 hours')).toHaveLength(previewAndDayCount);
  });

  test('marks overlapping hours until they are fixed', async () => {
    const hours = [
      { day: 5, open: '11:00', close: '18:00' },
      { day: 5, open: '17:00', close: '23:00' },
    ];
    await renderAsOwner('HoursEditor', { fields: { hours } });
    await press('Save changes');
    await screen.findByText('These hours overlap');

    await press(/^Friday/);
    await pickDateTime('Closes', '15:00');

    await waitForRemoval('These hours overlap');
  });
});

test('replaces one closed date with another', async () => {
  const { business } = await renderAsOwner('ClosedDates', { fields: { closedDates: [getDateAhead(3)] } });

  await press(/^Remove/);
  await pickDateTime('Add a closed date', getDateAhead(10));

  await waitForBusiness(business, { closedDates: [getDateAhead(10)] });
});

describe('photos', () => {
  test('uploads several with progress, up to the limit', async () => {
    const photoUrls = Array.from({ length: MAX_PHOTO_COUNT - 2 }, () => `/photos/${randomUUID()}`);
    const { app, business } = await renderAsOwner('PhotosEditor', { fields: { photoUrls } });
    app.dependencies.photoPicker.setSelection([SAMPLE_PHOTO, SAMPLE_PHOTO, SAMPLE_PHOTO]);

    await press('Add photos');

    expect(await screen.findByRole('progressbar', { name: /Uploading \d of 2/ })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Add photos' })).toBeDisabled();
    await waitForBusiness(business, { photoUrls: [...photoUrls, ANY_PHOTO_PATH, ANY_PHOTO_PATH] });
  });

  test('keeps a photo whose upload lost the connection, and stores it on retry', async () => {
    const { app, business } = await renderAsOwner('PhotosEditor');
    await screen.findByText('Show people your place');
    await app.setConnected(false);
    await press('Add photos');
    await screen.findByText('1 photo didn’t upload');

    await app.setConnected(true);
    await press('Try again');

    await waitForBusiness(business, { photoUrls: [ANY_PHOTO_PATH] });
  });

  test('makes a photo the cover', async () => {
    const { business } = await renderAsOwner('PhotosEditor', { fields: { photoUrls: ['/photos/a', '/photos/b'] } });

    await press('Photo 2');
    await press('Make cover');

    await waitForBusiness(business, { photoUrls: ['/photos/b', '/photos/a'] });
  });

  test('deletes a menu page after confirmation', async () => {
    const { business } = await renderAsOwner('MenuEditor');
    await press('Add pages');

    await press('Page 1');
    await press('Delete');
    await press('Delete photo');

    await waitForBusiness(business, { menuUrls: [] });
  });

  test('leads from the dashboard to the reason that a photo is hidden', async () => {
    const { business } = await renderAsOwner('Dashboard');
    await seed.addDocument('photos', {
      businessId: business.id,
      purpose: 'gallery',
      hidden: true,
      hiddenReason: 'Not your venue',
    });

    await press('See why');

    expect(await screen.findByText('Not your venue')).toBeOnTheScreen();
  });
});

test('saves a menu link once it is valid', async () => {
  const { business } = await renderAsOwner('MenuEditor');
  await press(/Menu PDF/);
  await fillField('Link', 'example.com/menu.pdf');
  await press('Save link');
  await screen.findByText('Enter a link that starts with https://');

  await fillField('Link', 'https://example.com/menu.pdf');
  await press('Save link');

  await waitForBusiness(business, { menuUrls: ['https://example.com/menu.pdf'] });
});

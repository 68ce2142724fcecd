import sharp from 'sharp';
import { addDays, getServiceDate } from '../../../functions/shared/cityTime.js';
import { MAX_PHOTO_COUNT } from '../../../functions/shared/limits.js';
import { getPhotoId } from '../../../functions/shared/photoUrls.js';
import { setPhotoHidden, storePhoto } from '../../../functions/src/photos/photoStorage.js';
import { listDemoPhotos } from '../../demo/demoPhotos.js';

const LONG_NAME = 'Mémère Thibodeaux’s Crawfish 🦞 Boil & Zydeco Social Aid Club';
const BAR_HOURS = [
  ...[2, 3, 4, 6].map((day) => ({ day, open: '16:00', close: '02:00' })),
  { day: 5, open: '11:00', close: '14:30' },
  { day: 5, open: '16:00', close: '02:00' },
  { day: 0, open: '00:00', close: '00:00' },
];

async function seedOwner(seed, fields) {
  const city = await seed.addCity();
  const owner = await seed.addUser(city, {
    displayName: 'Demo owner',
    email: `owner-${city.id.slice(0, 4)}@example.com`,
  });
  const business = await seed.addBusiness(city, { owner, hours: BAR_HOURS, ...fields });
  return { city, owner, business, params: { businessId: business.id } };
}

/** Stores `count` demo photos for `business`, and resolves to their paths. */
function storeDemoPhotos(firestore, business, purpose, count) {
  const photos = listDemoPhotos().filter((photo) => photo.purpose === purpose);
  return Promise.all(
    photos.slice(0, count).map(async ({ svg }, index) =>
      storePhoto(firestore, {
        photoId: `${business.id}-${purpose}-${index}`,
        businessId: business.id,
        userId: business.ownerIds[0],
        purpose,
        bytes: await sharp(Buffer.from(svg)).resize(480).jpeg().toBuffer(),
      }),
    ),
  );
}

export async function captureDashboard({ open, seed, firestore }) {
  const { city, owner, business, params } = await seedOwner(seed);
  const businessRef = firestore.doc(`businesses/${business.id}`);
  const photoUrls = await storeDemoPhotos(firestore, business, 'gallery', 2);
  await businessRef.update({ photoUrls, menuUrls: await storeDemoPhotos(firestore, business, 'menu', 2) });
  await seed.addSpecial(business);
  await seed.addDocument('businessStats', { id: business.id, followerCount: 214 });
  const { capture, navigate, press, scrollTo, setOnline, waitForText } = await open({ user: owner });

  await navigate('Dashboard', params);
  await waitForText('Happy hour');
  await capture('owner-dashboard');
  await press('Closed today', 'switch');
  await waitForText('Marked closed for today');
  await scrollTo('Back to your usual hours tomorrow');
  await capture('owner-dashboard-closed-today');
  await press('Undo');
  await scrollTo('Your business');
  await setOnline(false);
  await capture('owner-dashboard-offline');
  await setOnline(true);

  const truck = await seed.addBusiness(city, { owner, name: LONG_NAME, category: 'food_truck', address: null });
  await press(/1 of your 2 businesses/);
  await waitForText(LONG_NAME);
  await capture('owner-switcher');
  await press(/Thibodeaux/);
  await waitForText('Nothing on today');
  await capture('owner-dashboard-long-name');

  const truckRef = firestore.doc(`businesses/${truck.id}`);
  await truckRef.update({ hidden: true, hiddenReason: 'Several people reported that this truck has closed.' });
  await waitForText('Your listing is hidden');
  await capture('owner-dashboard-hidden');
  await truckRef.update({ ownerIds: [], claimed: false });
  await waitForText('You no longer manage this business');
  await capture('owner-dashboard-no-access');
}

export async function captureDashboardLoading({ open, seed }) {
  const { owner, params } = await seedOwner(seed);
  const { capture, navigate, page, signIn } = await open();
  await page.route(/google\.firestore/, () => {});
  await signIn(owner);

  await navigate('Dashboard', params);
  await capture('owner-dashboard-loading');
}

export async function captureEditors({ open, seed, firestore, nowMs }) {
  const { owner, business, params } = await seedOwner(seed, {
    tags: ['crawfish', 'patio', 'sazerac', 'dog friendly'],
    phone: '(504) 555-0142',
  });
  const { capture, fill, navigate, press, scrollTo, setOnline, waitForText } = await open({ user: owner });

  await navigate('BusinessProfileEditor', params);
  await waitForText('600 Royal St');
  await capture('owner-profile');
  await fill('Website', 'copperpelican');
  await press('Save changes');
  await scrollTo('Enter a link that starts');
  await capture('owner-profile-error');
  await press('Back');
  await press('Discard');

  await navigate('HoursEditor', params);
  await waitForText('Wednesday');
  await capture('owner-hours');
  await press(/^Friday/);
  await scrollTo('Reopens');
  await capture('owner-hours-day');
  await press('Copy to other days');
  await press(/^Saturday$/);
  await capture('owner-hours-copy');
  await press('Cancel');

  await navigate('ClosedDates', params);
  await waitForText('No closed dates');
  await capture('owner-closed-dates-empty');
  const today = getServiceDate(nowMs, business.timezone);
  await firestore
    .doc(`businesses/${business.id}`)
    .update({ closedDates: [0, 12, 25].map((count) => addDays(today, count)) });
  await waitForText('In 12 days');
  await capture('owner-closed-dates');

  await firestore.doc(`businesses/${business.id}`).update({ name: LONG_NAME, hours: [], closedDates: [] });
  await waitForText('No closed dates');
  await navigate('HoursEditor', params);
  await waitForText('Hours not listed');
  await capture('owner-hours-empty');
  await navigate('BusinessProfileEditor', params);
  await setOnline(false);
  await capture('owner-profile-long-name-offline');
}

export async function capturePhotos({ open, seed, firestore }) {
  const { owner, business, params } = await seedOwner(seed);
  const businessRef = firestore.doc(`businesses/${business.id}`);
  const [photoUrls, menuUrls] = await Promise.all([
    storeDemoPhotos(firestore, business, 'gallery', MAX_PHOTO_COUNT),
    storeDemoPhotos(firestore, business, 'menu', 2),
  ]);
  const { capture, navigate, page, press, waitForText } = await open({ user: owner });

  await navigate('MenuEditor', params);
  await waitForText('Put your menu on your page');
  await capture('owner-menu-empty');
  await businessRef.update({ menuUrls: [...menuUrls, 'https://example.com/copper-pelican/menu.pdf'] });
  await waitForText('Page 2');
  await capture('owner-menu');
  await press(/Menu PDF/);
  await capture('owner-menu-link');
  await press('Close');

  await navigate('PhotosEditor', params);
  await waitForText('Show people your place');
  await capture('owner-photos-empty');
  await businessRef.update({ photoUrls: photoUrls.slice(0, 7) });
  await press('Photo 2');
  await capture('owner-photos-selected');
  await press('Deselect');

  const uploadRequest = new Promise((resolve) => page.route('**/uploadPhoto', resolve));
  await press('Add photos');
  await capture('owner-photos-uploading');
  await (await uploadRequest).abort();
  await waitForText('didn’t upload');
  await capture('owner-photos-failed');
  await press('Discard');

  await businessRef.update({ photoUrls });
  await setPhotoHidden(firestore, {
    photoId: getPhotoId(photoUrls[4]),
    isHidden: true,
    reason: 'It shows another business.',
  });
  await waitForText('It shows another business.');
  await capture('owner-photos-full');
}

export async function captureCoOwners({ open, seed, firestore }) {
  const { city, owner, business, params } = await seedOwner(seed);
  const coOwner = await seed.addUser(city, {
    displayName: 'Night manager',
    email: `nights-${city.id.slice(0, 4)}@example.com`,
  });
  await firestore.doc(`businesses/${business.id}`).update({ ownerIds: [owner.id, coOwner.id] });
  const { capture, fill, navigate, page, press, waitForText } = await open({ user: owner });

  await page.route('**/manageOwners', (route) => route.abort());
  await navigate('CoOwners', params);
  await waitForText('Try again');
  await capture('owner-co-owners-error');
  await page.unroute('**/manageOwners');
  await press('Try again');
  await press('Invite a co-owner');
  await waitForText('Share code');
  await capture('owner-co-owners');
  await press('Leave this business');
  await capture('owner-leave');
  await press(/^Cancel$/);

  await navigate('JoinBusiness');
  await fill('Invitation code', 'K7QM-2XHD');
  await press(/^Join$/);
  await waitForText('We don’t recognize that code');
  await capture('owner-join-error');
  const invitations = await firestore.collection('invitations').where('businessId', '==', business.id).get();
  await fill('Invitation code', invitations.docs[0].id);
  await press(/^Join$/);
  await waitForText('Open the dashboard');
  await capture('owner-join-done');
}

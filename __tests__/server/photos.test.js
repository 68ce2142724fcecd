import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/shared/durations';
import { MAX_MENU_PAGE_COUNT, MAX_PHOTO_BYTES, MAX_PHOTO_COUNT } from '../../functions/shared/limits';
import { MAX_EVENT_PHOTO_COUNT } from '../../functions/shared/photoLists';
import { readRendition, setPhotoHidden } from '../../functions/src/photos/photoStorage';
import { seedOwnedBusiness } from '../support/ownedBusiness';
import { setUpServer } from '../support/server';

const server = setUpServer();
const { dependencies, firestore, functions, readDocument, seed } = server;

const MENU_LINK = 'https://example.com/menu.pdf';
const createPaths = (count) => Array.from({ length: count }, () => `/photos/${randomUUID()}`);
const hidePhoto = (photoId) => setPhotoHidden(firestore, { photoId, isHidden: true, reason: 'Not this business' });

describe('uploadPhoto', () => {
  test.each([
    ['gallery', 'photoUrls'],
    ['menu', 'menuUrls'],
  ])('appends a %s photo to %s', async (purpose, field) => {
    const { uploadPhoto, readBusiness } = await seedOwnedBusiness(server, { [field]: ['/photos/first'] });

    const { path } = await uploadPhoto({ purpose });

    expect((await readBusiness())[field]).toEqual(['/photos/first', path]);
  });

  test('adds an event photo to no list', async () => {
    const { uploadPhoto, readBusiness } = await seedOwnedBusiness(server);

    await uploadPhoto({ purpose: 'event' });

    expect(await readBusiness()).toMatchObject({ photoUrls: [], menuUrls: [] });
  });

  test('refuses a user who is not an owner', async () => {
    const { city, uploadPhoto } = await seedOwnedBusiness(server);

    await expect(uploadPhoto({ user: await seed.addUser(city) })).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test.each([
    ['is not an image', 'bm90IGFuIGltYWdl'],
    ['exceeds 10 MB', Buffer.alloc(MAX_PHOTO_BYTES + 3).toString('base64')],
  ])('writes nothing for a file that %s', async (_, base64) => {
    const { uploadPhoto, findOwnedDocuments } = await seedOwnedBusiness(server);

    await expect(uploadPhoto({ base64 })).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(await findOwnedDocuments('photos')).toEqual([]);
  });

  test('accepts a retry of the upload that filled the gallery, and stores it once', async () => {
    const photoUrls = createPaths(MAX_PHOTO_COUNT - 1);
    const { uploadPhoto, readBusiness } = await seedOwnedBusiness(server, { photoUrls });
    const { photoId, path } = await uploadPhoto();

    await uploadPhoto({ photoId });

    expect((await readBusiness()).photoUrls).toEqual([...photoUrls, path]);
  });

  test('refuses the ID of another business’s photo', async () => {
    const [first, second] = await Promise.all([seedOwnedBusiness(server), seedOwnedBusiness(server)]);
    const { photoId } = await first.uploadPhoto();

    await expect(second.uploadPhoto({ photoId })).rejects.toMatchObject({ code: 'already-exists' });
  });

  test('concurrent uploads cannot exceed the gallery’s limit', async () => {
    const { uploadPhoto, readBusiness } = await seedOwnedBusiness(server, {
      photoUrls: createPaths(MAX_PHOTO_COUNT - 1),
    });

    const results = await Promise.allSettled([uploadPhoto(), uploadPhoto(), uploadPhoto()]);

    expect(results.map(({ reason }) => reason?.code).sort()).toEqual([
      'resource-exhausted',
      'resource-exhausted',
      undefined,
    ]);
    expect((await readBusiness()).photoUrls).toHaveLength(MAX_PHOTO_COUNT);
  });

  test('counts a hidden photo toward the limit', async () => {
    const { uploadPhoto } = await seedOwnedBusiness(server, { photoUrls: createPaths(MAX_PHOTO_COUNT - 1) });
    await hidePhoto((await uploadPhoto()).photoId);

    await expect(uploadPhoto()).rejects.toThrow('up to 20 photos');
  });

  test('limits a menu’s pages without counting its link', async () => {
    const menuUrls = [...createPaths(MAX_MENU_PAGE_COUNT - 1), MENU_LINK];
    const { uploadPhoto } = await seedOwnedBusiness(server, { menuUrls });
    await uploadPhoto({ purpose: 'menu' });

    await expect(uploadPhoto({ purpose: 'menu' })).rejects.toThrow('up to 10 pages');
  });

  test('limits a business’s event photos', async () => {
    const { business, uploadPhoto } = await seedOwnedBusiness(server);
    const batch = firestore.batch();
    for (const path of createPaths(MAX_EVENT_PHOTO_COUNT)) {
      batch.set(firestore.doc(path), { businessId: business.id, purpose: 'event' });
    }
    await batch.commit();

    await expect(uploadPhoto({ purpose: 'event' })).rejects.toThrow('up to 100 event photos');
  });
});

describe('editMedia', () => {
  test('moves a photo to an index', async () => {
    const photoUrls = ['/photos/a', '/photos/b', '/photos/c'];
    const { callAsOwner, readBusiness } = await seedOwnedBusiness(server, { photoUrls });

    await callAsOwner('editMedia', { action: 'move_photo', photoId: 'c', toIndex: 0 });

    expect((await readBusiness()).photoUrls).toEqual(['/photos/c', '/photos/a', '/photos/b']);
  });

  test('indexes a menu’s pages without its link', async () => {
    const menuUrls = [MENU_LINK, '/photos/a', '/photos/b'];
    const { callAsOwner, readBusiness } = await seedOwnedBusiness(server, { menuUrls });

    await callAsOwner('editMedia', { action: 'move_photo', photoId: 'a', toIndex: 1 });

    expect((await readBusiness()).menuUrls).toEqual(['/photos/b', '/photos/a', MENU_LINK]);
  });

  test('cannot restore a hidden photo by moving it', async () => {
    const { callAsOwner, uploadPhoto, readBusiness } = await seedOwnedBusiness(server);
    const { photoId } = await uploadPhoto();
    await hidePhoto(photoId);

    await callAsOwner('editMedia', { action: 'move_photo', photoId, toIndex: 0 });

    expect((await readBusiness()).photoUrls).toEqual([]);
  });

  test('deletes a photo with its renditions, and accepts a retry', async () => {
    const { callAsOwner, uploadPhoto, readBusiness } = await seedOwnedBusiness(server);
    const { photoId } = await uploadPhoto();

    await callAsOwner('editMedia', { action: 'delete_photo', photoId });
    await callAsOwner('editMedia', { action: 'delete_photo', photoId });

    expect((await readBusiness()).photoUrls).toEqual([]);
    expect(await readRendition(firestore, photoId, 'full')).toBeNull();
    expect(await readRendition(firestore, photoId, 'thumbnail')).toBeNull();
  });

  test('does not delete another business’s photo', async () => {
    const [first, second] = await Promise.all([seedOwnedBusiness(server), seedOwnedBusiness(server)]);
    const { photoId } = await first.uploadPhoto();

    await second.callAsOwner('editMedia', { action: 'delete_photo', photoId });

    expect(await first.findOwnedDocuments('photos')).toHaveLength(1);
  });

  test.each([
    ['replaces', 'https://example.com/new.pdf', ['/photos/a', 'https://example.com/new.pdf']],
    ['removes', null, ['/photos/a']],
  ])('%s the menu’s link and keeps its pages', async (_, url, expectedUrls) => {
    const { callAsOwner, readBusiness } = await seedOwnedBusiness(server, { menuUrls: ['/photos/a', MENU_LINK] });

    await callAsOwner('editMedia', { action: 'set_menu_link', url });

    expect((await readBusiness()).menuUrls).toEqual(expectedUrls);
  });

  test.each(['http://example.com/menu.pdf', '/photos/a'])('refuses the menu link %s', async (url) => {
    const { callAsOwner } = await seedOwnedBusiness(server);

    await expect(callAsOwner('editMedia', { action: 'set_menu_link', url })).rejects.toThrow('starts with https://');
  });

  test.each([
    { action: 'move_photo', photoId: 'a', toIndex: 0 },
    { action: 'delete_photo', photoId: 'a' },
    { action: 'set_menu_link', url: null },
  ])('refuses $action from a user who is not an owner', async (data) => {
    const { city, callAsOwner } = await seedOwnedBusiness(server);

    await expect(callAsOwner('editMedia', data, await seed.addUser(city))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('setPhotoHidden', () => {
  test('unlists the photo and records the reason', async () => {
    const { uploadPhoto, readBusiness } = await seedOwnedBusiness(server);
    const { photoId } = await uploadPhoto();

    await hidePhoto(photoId);

    expect((await readBusiness()).photoUrls).toEqual([]);
    expect(await readDocument(`photos/${photoId}`)).toMatchObject({ hiddenReason: 'Not this business' });
  });

  test('returns a restored photo to its own list', async () => {
    const { uploadPhoto, readBusiness } = await seedOwnedBusiness(server);
    const { photoId, path } = await uploadPhoto({ purpose: 'menu' });
    await hidePhoto(photoId);

    await setPhotoHidden(firestore, { photoId, isHidden: false });

    expect(await readBusiness()).toMatchObject({ photoUrls: [], menuUrls: [path] });
  });
});

describe('deleteUnusedEventPhotos', () => {
  async function runCleanupAfter(dayCount) {
    dependencies.clock.setNowMs(Date.now() + dayCount * DAY_MS);
    await functions.deleteUnusedEventPhotos.run();
  }

  test.each([
    ['keeps an unused event photo for a day', 'event', 0.5, 1],
    ['deletes an unused event photo after a day', 'event', 2, 0],
    ['keeps a gallery photo', 'gallery', 2, 1],
  ])('%s', async (_, purpose, dayCount, expectedCount) => {
    const { uploadPhoto, findOwnedDocuments } = await seedOwnedBusiness(server);
    await uploadPhoto({ purpose });

    await runCleanupAfter(dayCount);

    expect(await findOwnedDocuments('photos')).toHaveLength(expectedCount);
  });

  test('keeps the photo of a recent event', async () => {
    const { business, uploadPhoto, findOwnedDocuments } = await seedOwnedBusiness(server);
    await seed.addEvent(business, { photoUrl: (await uploadPhoto({ purpose: 'event' })).path });

    await runCleanupAfter(29);

    expect(await findOwnedDocuments('photos')).toHaveLength(1);
  });

  test('deletes the photo of an event that ended over 30 days ago, and the reference to it', async () => {
    const { business, uploadPhoto, findOwnedDocuments } = await seedOwnedBusiness(server);
    await seed.addEvent(business, { photoUrl: (await uploadPhoto({ purpose: 'event' })).path });

    await runCleanupAfter(31);

    expect(await findOwnedDocuments('photos')).toEqual([]);
    expect(await findOwnedDocuments('events')).toMatchObject([{ photoUrl: null }]);
  });
});

import express from 'express';
import sharp from 'sharp';
import { createPhotoRouter } from '../../functions/src/photos/photoRouter';
import { setPhotoHidden } from '../../functions/src/photos/photoStorage';
import { startHttpServer } from '../support/httpServer';
import { createImage } from '../support/images';
import { seedOwnedBusiness } from '../support/ownedBusiness';
import { setUpServer } from '../support/server';

const server = setUpServer();
let baseUrl;

beforeAll(async () => {
  baseUrl = await startHttpServer(express().use(createPhotoRouter(server.dependencies)));
});

function fetchPath(path, options) {
  return fetch(`${baseUrl}${path}`, options);
}

test.each([
  ['', 800],
  ['/thumbnail', 480],
])('serves /photos/:photoId%s as a JPEG %i pixels wide', async (suffix, width) => {
  const { uploadPhoto } = await seedOwnedBusiness(server);
  const { path } = await uploadPhoto({
    base64: (await createImage({ width: 800 }).png().toBuffer()).toString('base64'),
  });

  const response = await fetchPath(`${path}${suffix}`);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(await sharp(Buffer.from(await response.arrayBuffer())).metadata()).toMatchObject({ format: 'jpeg', width });
});

test('lets caches keep a photo for an hour, then revalidate it', async () => {
  const { path } = await (await seedOwnedBusiness(server)).uploadPhoto();

  const { headers } = await fetchPath(path);
  const revalidation = await fetchPath(path, { cache: 'no-cache', headers: { 'If-None-Match': headers.get('etag') } });

  expect(headers.get('cache-control')).toContain('public, max-age=3600');
  expect(revalidation.status).toBe(304);
});

test.each(['/photos/unknown', '/photos/a%2Fb', '/photos/__name__'])('answers %s with an uncached 404', async (path) => {
  const response = await fetchPath(path);

  expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('does not serve a hidden photo', async () => {
  const { photoId, path } = await (await seedOwnedBusiness(server)).uploadPhoto();
  await setPhotoHidden(server.firestore, { photoId, isHidden: true, reason: 'Not this business' });

  expect((await fetchPath(`${path}/thumbnail`)).status).toBe(404);
});

test('does not serve a hidden business’s photo', async () => {
  const { path } = await (await seedOwnedBusiness(server, { hidden: true })).uploadPhoto();

  expect((await fetchPath(path)).status).toBe(404);
});

test.each([
  ['a visible event', [false], 200],
  ['a hidden event', [true], 404],
  ['a series with one hidden event', [true, false], 200],
])('answers the photo of %s (hidden: %j) with %i', async (_, hiddenFlags, expectedStatus) => {
  const { business, uploadPhoto } = await seedOwnedBusiness(server);
  const { path } = await uploadPhoto({ purpose: 'event' });
  for (const hidden of hiddenFlags) await server.seed.addEvent(business, { photoUrl: path, hidden });

  expect((await fetchPath(path)).status).toBe(expectedStatus);
});

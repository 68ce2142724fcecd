import { Router } from 'express';
import { idSchema } from '../../shared/schemas/fields.js';
import { queryPhotoEvents, readPhoto, readRendition } from './photoStorage.js';

// A photo's bytes never change, but hiding it must reach caches, so it is not served as immutable.
const CACHE_CONTROL = 'public, max-age=3600, stale-if-error=86400';

async function isUsedOnlyByHiddenEvents(firestore, photo) {
  const hasEvent = async (isHidden) =>
    !(await queryPhotoEvents(firestore, photo).where('hidden', '==', isHidden).select().limit(1).get()).empty;
  return (await hasEvent(true)) && !(await hasEvent(false));
}

async function isPhotoPublic(firestore, photoId) {
  const photo = await readPhoto(firestore, photoId);
  if (!photo || photo.hidden) return false;
  const [business] = await firestore.getAll(firestore.doc(`businesses/${photo.businessId}`), { fieldMask: ['hidden'] });
  if (business.get('hidden') !== false) return false;
  return photo.purpose !== 'event' || !(await isUsedOnlyByHiddenEvents(firestore, photo));
}

export function createPhotoRouter({ firestore }) {
  function createHandler(renditionName) {
    return async ({ params: { photoId } }, response, next) => {
      const isPublic = idSchema.safeParse(photoId).success && (await isPhotoPublic(firestore, photoId));
      const bytes = isPublic && (await readRendition(firestore, photoId, renditionName));
      if (bytes) {
        response.set({ 'Cache-Control': CACHE_CONTROL, 'Access-Control-Allow-Origin': '*' }).type('jpeg').send(bytes);
      } else {
        response.set('Cache-Control', 'no-store');
        next();
      }
    };
  }

  return Router()
    .get('/photos/:photoId', createHandler('full'))
    .get('/photos/:photoId/thumbnail', createHandler('thumbnail'));
}

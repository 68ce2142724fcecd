import { MAX_EVENT_PHOTO_COUNT, PHOTO_LISTS, listPhotoPaths } from '../../shared/photoLists.js';
import { getPhotoPath } from '../../shared/photoUrls.js';
import { requireOwnedBusiness } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { encodeRenditions } from './imageEncoding.js';
import { queryBusinessPhotos, readPhoto, setPhotoListed, writePhoto } from './photoStorage.js';

const LIMIT_MESSAGES = {
  gallery: `You can have up to ${PHOTO_LISTS.gallery.maxCount} photos. Delete one to add another.`,
  menu: `A menu can have up to ${PHOTO_LISTS.menu.maxCount} pages. Delete one to add another.`,
  event: `You can keep up to ${MAX_EVENT_PHOTO_COUNT} event photos. Unused ones are cleared after a day.`,
};

async function isAtLimit(firestore, transaction, business, purpose) {
  const photosQuery = queryBusinessPhotos(firestore, business.id).where('purpose', '==', purpose);
  const countPhotos = async (query) => (await transaction.get(query.count())).data().count;
  if (purpose === 'event') return (await countPhotos(photosQuery)) >= MAX_EVENT_PHOTO_COUNT;

  // Hidden photos count, so that restoring one cannot exceed the limit.
  const hiddenCount = await countPhotos(photosQuery.where('hidden', '==', true));
  return listPhotoPaths(business, purpose).length + hiddenCount >= PHOTO_LISTS[purpose].maxCount;
}

/** Stores a photo under the client's `photoId`, so that a retry stores nothing twice. */
export async function uploadPhoto({ firestore }, { input: { businessId, photoId, purpose, base64 }, userId }) {
  // Checked before the costly encoding, and again in the transaction.
  await requireOwnedBusiness(firestore, { businessId, userId });
  const renditions = await encodeRenditions(Buffer.from(base64, 'base64'));

  await firestore.runTransaction(async (transaction) => {
    const business = await requireOwnedBusiness(firestore, { businessId, userId }, transaction);
    const storedPhoto = await readPhoto(firestore, photoId, transaction);
    if (storedPhoto?.businessId === businessId && storedPhoto.purpose === purpose) return;
    if (storedPhoto) throw createRefusal('already-exists', 'That photo couldn’t be saved. Choose it again.');
    if (await isAtLimit(firestore, transaction, business, purpose)) {
      throw createRefusal('resource-exhausted', LIMIT_MESSAGES[purpose]);
    }
    writePhoto(firestore, transaction, { photoId, businessId, userId, purpose, renditions });
    setPhotoListed(firestore, transaction, { id: photoId, businessId, purpose }, true);
  });
  return { path: getPhotoPath(photoId) };
}

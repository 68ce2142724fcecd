import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { toModel } from '../../shared/documents.js';
import { PHOTO_LISTS } from '../../shared/photoLists.js';
import { getPhotoPath } from '../../shared/photoUrls.js';
import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { encodeRenditions } from './imageEncoding.js';

// `photos/{photoId}` holds a photo's metadata, and `photoRenditions` one document per size. Only
// this module accesses the bytes, so that a storage bucket can replace that collection.

const RENDITION_NAMES = ['full', 'thumbnail'];
const DELETE_CONCURRENCY = 5;

function getRenditionRef(firestore, photoId, renditionName) {
  return firestore.doc(`photoRenditions/${photoId}.${renditionName}`);
}

export function readPhoto(firestore, photoId, transaction) {
  return readModel(firestore.doc(`photos/${photoId}`), transaction);
}

export function queryBusinessPhotos(firestore, businessId) {
  return firestore.collection('photos').where('businessId', '==', businessId);
}

export function queryPhotoEvents(firestore, { id, businessId }) {
  return firestore.collection('events').where('businessId', '==', businessId).where('photoUrl', '==', getPhotoPath(id));
}

/** Resolves to the JPEG bytes, or null. `renditionName` is 'full' or 'thumbnail'. */
export async function readRendition(firestore, photoId, renditionName) {
  return (await getRenditionRef(firestore, photoId, renditionName).get()).get('bytes') ?? null;
}

/** Adds a photo's documents to `writer`, a transaction or a batch. */
export function writePhoto(firestore, writer, { photoId, businessId, userId, purpose, renditions }) {
  writer.set(firestore.doc(`photos/${photoId}`), {
    businessId,
    userId,
    purpose,
    hidden: false,
    hiddenReason: null,
    createdAt: FieldValue.serverTimestamp(),
  });
  for (const name of RENDITION_NAMES)
    writer.set(getRenditionRef(firestore, photoId, name), { bytes: renditions[name] });
}

/**
 * Encodes and stores `bytes`, and resolves to the photo's path, which the caller adds to a business
 * or an event. `purpose` is 'gallery', 'menu' or 'event'. Checks neither ownership nor counts.
 */
export async function storePhoto(firestore, { bytes, purpose = 'gallery', ...photo }) {
  const batch = firestore.batch();
  writePhoto(firestore, batch, { ...photo, purpose, renditions: await encodeRenditions(bytes) });
  await batch.commit();
  return getPhotoPath(photo.photoId);
}

/** Adds the photo to the end of its business's list, or removes it, through `writer`. */
export function setPhotoListed(firestore, writer, { id, businessId, purpose }, isListed) {
  if (purpose === 'event') return;
  const path = getPhotoPath(id);
  writer.update(firestore.doc(`businesses/${businessId}`), {
    [PHOTO_LISTS[purpose].field]: isListed ? FieldValue.arrayUnion(path) : FieldValue.arrayRemove(path),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Deletes the `photo` model, its bytes and every reference to it, atomically. Safe to repeat. */
export function deletePhoto(firestore, photo) {
  return firestore.runTransaction(async (transaction) => {
    const events = await transaction.get(queryPhotoEvents(firestore, photo).select());
    for (const event of events.docs) transaction.update(event.ref, { photoUrl: null });
    for (const name of RENDITION_NAMES) transaction.delete(getRenditionRef(firestore, photo.id, name));
    transaction.delete(firestore.doc(`photos/${photo.id}`));
    setPhotoListed(firestore, transaction, photo, false);
  });
}

export async function deleteBusinessPhotos(firestore, businessId) {
  const photos = await queryBusinessPhotos(firestore, businessId).get();
  await pMap(photos.docs.map(toModel), (photo) => deletePhoto(firestore, photo), {
    concurrency: DELETE_CONCURRENCY,
  });
}

/**
 * Hides a photo and removes it from its list, or restores it at the list's end. Throws not-found
 * for a deleted photo. With `transaction`, call it after the caller's reads and before its writes.
 */
export async function setPhotoHidden(firestore, change, transaction) {
  if (!transaction)
    return firestore.runTransaction((newTransaction) => setPhotoHidden(firestore, change, newTransaction));

  const { photoId, isHidden, reason } = change;
  const photo = await readPhoto(firestore, photoId, transaction);
  if (!photo) throw createRefusal('not-found', 'That photo has been deleted.');
  transaction.update(firestore.doc(`photos/${photoId}`), { hidden: isHidden, hiddenReason: isHidden ? reason : null });
  setPhotoListed(firestore, transaction, photo, !isHidden);
}

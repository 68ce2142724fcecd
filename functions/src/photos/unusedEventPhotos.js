import pMap from 'p-map';
import { toModel } from '../../shared/documents.js';
import { DAY_MS } from '../../shared/durations.js';
import { deletePhoto, queryPhotoEvents } from './photoStorage.js';

// An event's photo is uploaded before the event is saved.
const UPLOAD_GRACE_PERIOD_MS = DAY_MS;
// Past events are never deleted, so their photos would otherwise fill the business's quota.
const PAST_EVENT_RETENTION_MS = 30 * DAY_MS;
const CONCURRENCY = 20;

/** Deletes the event photos that no upcoming or recent event uses. */
export async function deleteUnusedEventPhotos({ firestore, clock }) {
  const nowMs = clock.getNowMs();
  const photos = await firestore
    .collection('photos')
    .where('purpose', '==', 'event')
    .where('createdAt', '<', new Date(nowMs - UPLOAD_GRACE_PERIOD_MS))
    .get();

  async function deleteIfUnused(photo) {
    const events = await queryPhotoEvents(firestore, photo)
      .where('end', '>', new Date(nowMs - PAST_EVENT_RETENTION_MS))
      .limit(1)
      .get();
    if (events.empty) await deletePhoto(firestore, photo);
  }

  await pMap(photos.docs.map(toModel), deleteIfUnused, { concurrency: CONCURRENCY, stopOnError: false });
}

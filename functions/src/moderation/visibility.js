import { FieldValue } from 'firebase-admin/firestore';
import { isBusinessLive } from '../../shared/businesses.js';
import { ITEM_COLLECTIONS } from '../../shared/enums.js';
import { ITEM_COLLECTION_BY_TYPE, isAwaitingApproval } from '../../shared/moderation.js';
import { createRefusal } from '../core/refusal.js';
import { buildEndLiveFields } from '../live/endLive.js';
import { setPhotoHidden } from '../photos/photoStorage.js';

/** Returns the fields of an item that is not hidden in its own right. `businessReason` is null for a visible business. */
function buildInheritedFields(businessReason) {
  const isHidden = businessReason !== null;
  return { hidden: isHidden, hiddenBy: isHidden ? 'business' : null, hiddenReason: businessReason };
}

// A business's photos need no write: none is served while the business is hidden.
async function setBusinessHidden({ firestore, clock }, transaction, { business, reason }) {
  if (isAwaitingApproval(business)) {
    throw createRefusal('failed-precondition', 'This listing stays hidden until its claim is approved.');
  }
  const snapshots = await Promise.all(
    ITEM_COLLECTIONS.map((collectionName) =>
      transaction.get(firestore.collection(collectionName).where('businessId', '==', business.id).select('hiddenBy')),
    ),
  );
  for (const item of snapshots.flatMap(({ docs }) => docs)) {
    if (item.get('hiddenBy') !== 'moderator') transaction.update(item.ref, buildInheritedFields(reason));
  }

  const isHidden = reason !== null;
  const nowMs = clock.getNowMs();
  transaction.update(firestore.doc(`businesses/${business.id}`), {
    hidden: isHidden,
    hiddenReason: reason,
    updatedAt: FieldValue.serverTimestamp(),
    ...(isHidden && isBusinessLive(business, nowMs) && buildEndLiveFields(nowMs)),
  });
}

// Every week of a series repeats the same content, so the series is hidden as a whole.
async function setItemHidden({ firestore }, transaction, { business, targetType, target, reason }) {
  const items = firestore.collection(ITEM_COLLECTION_BY_TYPE[targetType]);
  const series =
    target.seriesId &&
    (await transaction.get(
      items.where('businessId', '==', business.id).where('seriesId', '==', target.seriesId).select(),
    ));
  const itemRefs = series ? series.docs.map(({ ref }) => ref) : [items.doc(target.id)];
  const fields =
    reason === null
      ? buildInheritedFields(business.hiddenReason)
      : { hidden: true, hiddenBy: 'moderator', hiddenReason: reason };
  for (const itemRef of itemRefs) transaction.update(itemRef, fields);
}

/**
 * Hides `change.target` for `change.reason`, or unhides it when that is null. It reads through
 * `transaction`, so call it before any write.
 */
export function setTargetHidden(dependencies, transaction, change) {
  const { targetType, target, reason } = change;
  if (targetType === 'business') return setBusinessHidden(dependencies, transaction, change);
  if (targetType !== 'photo') return setItemHidden(dependencies, transaction, change);
  return setPhotoHidden(dependencies.firestore, { photoId: target.id, isHidden: reason !== null, reason }, transaction);
}

import { FieldValue } from 'firebase-admin/firestore';
import { isBusinessLive } from '../../shared/businesses.js';
import { readModel } from '../core/access.js';
import { rebuildUpcomingItems } from '../items/upcomingItems.js';
import { buildEndLiveFields } from '../live/endLive.js';
import { deleteBusinessPhotos, queryBusinessPhotos } from '../photos/photoStorage.js';
import { queryInvitations } from './invitations.js';

async function deleteOwnerContent(dependencies, businessId) {
  const { firestore, clock } = dependencies;
  const now = new Date(clock.getNowMs());
  const queryItems = (collectionName) => firestore.collection(collectionName).where('businessId', '==', businessId);
  const snapshots = await Promise.all([
    queryItems('specials').select().get(),
    queryItems('events').where('end', '>', now).select().get(),
    queryItems('popups').where('end', '>', now).select().get(),
  ]);
  const batch = firestore.batch();
  for (const item of snapshots.flatMap(({ docs }) => docs)) batch.delete(item.ref);
  batch.set(firestore.doc(`businessStats/${businessId}`), { recentMessages: [] }, { merge: true });
  await batch.commit();

  await deleteBusinessPhotos(firestore, businessId);
  await rebuildUpcomingItems(dependencies, businessId);
}

function buildUnclaimedFields(business, nowMs) {
  return {
    claimed: false,
    photoUrls: [],
    menuUrls: [],
    liveMessage: null,
    ...(isBusinessLive(business, nowMs) && buildEndLiveFields(nowMs)),
  };
}

/** Resolves to whether `userId` was the sole owner, who is removed only if `shouldRemoveSoleOwner`. */
function revokeOwnership({ firestore, clock }, { businessId, userId, shouldRemoveSoleOwner }) {
  return firestore.runTransaction(async (transaction) => {
    const businessRef = firestore.doc(`businesses/${businessId}`);
    const business = await readModel(businessRef, transaction);
    if (!business?.ownerIds.includes(userId)) return false;
    const isSoleOwner = business.ownerIds.length === 1;
    if (isSoleOwner && !shouldRemoveSoleOwner) return true;

    const [invitations, photos] = await Promise.all([
      transaction.get(queryInvitations(firestore, businessId)),
      transaction.get(queryBusinessPhotos(firestore, businessId).where('userId', '==', userId)),
    ]);
    // Every owner can see every pending code, so any of them would let `userId` join again.
    for (const invitation of invitations.docs) transaction.delete(invitation.ref);
    for (const photo of photos.docs) transaction.update(photo.ref, { userId: null });
    transaction.update(businessRef, {
      ownerIds: FieldValue.arrayRemove(userId),
      updatedAt: FieldValue.serverTimestamp(),
      ...(isSoleOwner && buildUnclaimedFields(business, clock.getNowMs())),
    });
    return isSoleOwner;
  });
}

/**
 * Removes `userId` from a business's owners. A sole owner's business becomes unclaimed, stops being
 * live, and loses its specials, future items and uploads. Does nothing for a user who is not an owner.
 */
export async function removeOwner(dependencies, { businessId, userId }) {
  const isSoleOwner = await revokeOwnership(dependencies, { businessId, userId, shouldRemoveSoleOwner: false });
  if (!isSoleOwner) return;

  // The content goes first, because a retry finds the business through `ownerIds`.
  await deleteOwnerContent(dependencies, businessId);
  const isUnclaimed = await revokeOwnership(dependencies, { businessId, userId, shouldRemoveSoleOwner: true });
  // The owner could still post during the first pass.
  if (isUnclaimed) await deleteOwnerContent(dependencies, businessId);
}

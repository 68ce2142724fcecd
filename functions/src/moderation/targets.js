import { ITEM_COLLECTION_BY_TYPE } from '../../shared/moderation.js';
import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';

const COLLECTION_BY_TYPE = { ...ITEM_COLLECTION_BY_TYPE, photo: 'photos', report: 'reports' };

export function createMissingTargetRefusal() {
  return createRefusal('not-found', 'That’s no longer available.');
}

/**
 * Resolves to the models `{ business, target }`, or throws not-found unless the target belongs to the
 * business. The target of a business, a live message or an owner is the business itself.
 */
export async function readTarget(firestore, { businessId, targetType, targetId }, transaction) {
  const business = await readModel(firestore.doc(`businesses/${businessId}`), transaction);
  if (!business) throw createMissingTargetRefusal();

  const collectionName = COLLECTION_BY_TYPE[targetType];
  if (!collectionName) {
    const validIds = targetType === 'owner' ? business.ownerIds : [businessId];
    if (!validIds.includes(targetId)) throw createMissingTargetRefusal();
    return { business, target: business };
  }
  const target = await readModel(firestore.doc(`${collectionName}/${targetId}`), transaction);
  if (target?.businessId !== businessId) throw createMissingTargetRefusal();
  return { business, target };
}

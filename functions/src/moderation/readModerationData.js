import { toModel } from '../../shared/documents.js';
import { HIDEABLE_TYPES, ITEM_COLLECTION_BY_TYPE, summarizeTarget } from '../../shared/moderation.js';
import { readModel, requireModerator } from '../core/access.js';
import { queryBusinessPhotos, readRendition } from '../photos/photoStorage.js';
import { readUserName } from './moderationLog.js';
import { createMissingTargetRefusal } from './targets.js';

const MAX_HIDDEN_COUNT_PER_TYPE = 500;

function queryHiddenTargets(firestore, targetType) {
  if (targetType === 'business') {
    return firestore.collection('businesses').where('hiddenReason', '>', '').select('name', 'hiddenReason');
  }
  if (targetType === 'photo') return firestore.collection('photos').where('hidden', '==', true);
  return firestore.collection(ITEM_COLLECTION_BY_TYPE[targetType]).where('hiddenBy', '==', 'moderator');
}

async function listHiddenTargets(firestore, targetType) {
  const { docs } = await queryHiddenTargets(firestore, targetType).limit(MAX_HIDDEN_COUNT_PER_TYPE).get();
  const targetsBySeries = new Map(docs.map(toModel).map((target) => [target.seriesId ?? target.id, target]));
  const targets = [...targetsBySeries.values()].map((target) => ({
    businessId: target.businessId ?? target.id,
    targetType,
    targetId: target.id,
    targetSummary: summarizeTarget(targetType, target),
    hiddenReason: target.hiddenReason,
  }));
  return { targets, isTruncated: docs.length === MAX_HIDDEN_COUNT_PER_TYPE };
}

/** Resolves to `{ businesses: [{ id, name, targets }], isTruncated }`: what moderators have hidden, with a series listed once. */
async function readHiddenContent({ firestore }) {
  const lists = await Promise.all(HIDEABLE_TYPES.map((targetType) => listHiddenTargets(firestore, targetType)));
  const targets = lists.flatMap((list) => list.targets);
  if (targets.length === 0) return { businesses: [], isTruncated: false };

  const businessRefs = [...new Set(targets.map(({ businessId }) => businessId))].map((id) =>
    firestore.doc(`businesses/${id}`),
  );
  const snapshots = await firestore.getAll(...businessRefs, { fieldMask: ['name'] });
  return {
    businesses: snapshots
      .filter(({ exists }) => exists)
      .map(toModel)
      .map((business) => ({ ...business, targets: targets.filter(({ businessId }) => businessId === business.id) }))
      .sort((first, second) => first.name.localeCompare(second.name)),
    isTruncated: lists.some(({ isTruncated }) => isTruncated),
  };
}

/** Resolves to the business's `{ owners: [{ id, name }], photos: [{ id, purpose, hidden, hiddenReason }] }`. */
async function readBusinessDetails(dependencies, businessId) {
  const { firestore } = dependencies;
  const business = await readModel(firestore.doc(`businesses/${businessId}`));
  if (!business) throw createMissingTargetRefusal();
  const photos = await queryBusinessPhotos(firestore, businessId).select('purpose', 'hidden', 'hiddenReason').get();
  return {
    owners: await Promise.all(
      business.ownerIds.map(async (id) => ({ id, name: await readUserName(dependencies, id) })),
    ),
    photos: photos.docs.map(toModel),
  };
}

/** Resolves to `{ base64 }`, null for a deleted photo. A hidden photo has no URL that serves it. */
async function readPhotoThumbnail({ firestore }, photoId) {
  const bytes = await readRendition(firestore, photoId, 'thumbnail');
  return { base64: bytes?.toString('base64') ?? null };
}

const READERS = { hiddenContent: readHiddenContent, business: readBusinessDetails, photo: readPhotoThumbnail };

/** Answers the moderation screens' reads of documents that the rules keep from every client. */
export async function readModerationData(dependencies, { input: { resource, id }, userId }) {
  await requireModerator(dependencies.firestore, userId);
  return READERS[resource](dependencies, id);
}

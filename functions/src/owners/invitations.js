import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { toModel } from '../../shared/documents.js';
import { HOUR_MS } from '../../shared/durations.js';
import { MAX_OWNER_COUNT } from '../../shared/limits.js';
import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_HOURS,
} from '../../shared/schemas/owners.js';
import { readModel, requireAccount, requireOwnedBusiness } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';

// An invitation's document ID is its code.

function generateCode() {
  const pickCharacter = () => INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)];
  return Array.from({ length: INVITATION_CODE_LENGTH }, pickCharacter).join('');
}

function isPending(invitation, nowMs) {
  return !invitation.isUsed && invitation.expiresAtMs > nowMs;
}

export function queryInvitations(firestore, businessId) {
  return firestore.collection('invitations').where('businessId', '==', businessId);
}

/** Resolves to the unused, unexpired `[{ code, expiresAtMs }]` of a business, oldest first. */
export async function listPendingInvitations({ firestore, clock }, businessId) {
  const invitations = (await queryInvitations(firestore, businessId).get()).docs.map(toModel);
  return invitations
    .filter((invitation) => isPending(invitation, clock.getNowMs()))
    .sort((first, second) => first.expiresAtMs - second.expiresAtMs)
    .map(({ id, expiresAtMs }) => ({ code: id, expiresAtMs }));
}

/** Resolves to `{ code }`. A repeated `requestId` resolves to the same code. */
export function createInvitation({ firestore, clock }, { businessId, userId, requestId }) {
  return firestore.runTransaction(async (transaction) => {
    const nowMs = clock.getNowMs();
    const business = await requireOwnedBusiness(firestore, { businessId, userId }, transaction);
    const invitations = (await transaction.get(queryInvitations(firestore, businessId))).docs.map(toModel);
    const earlierInvitation = invitations.find((invitation) => invitation.requestId === requestId);
    if (earlierInvitation) return { code: earlierInvitation.id };

    // Pending invitations count, so that accepting one cannot exceed the limit.
    const pendingCount = invitations.filter((invitation) => isPending(invitation, nowMs)).length;
    if (business.ownerIds.length + pendingCount >= MAX_OWNER_COUNT) {
      throw createRefusal(
        'resource-exhausted',
        `A business can have up to ${MAX_OWNER_COUNT} owners, counting open invitations.`,
      );
    }
    const code = generateCode();
    transaction.create(firestore.doc(`invitations/${code}`), {
      businessId,
      requestId,
      isUsed: false,
      expiresAt: new Date(nowMs + INVITATION_LIFETIME_HOURS * HOUR_MS),
    });
    return { code };
  });
}

export async function cancelInvitation({ firestore }, { businessId, userId, code }) {
  await requireOwnedBusiness(firestore, { businessId, userId });
  const invitationRef = firestore.doc(`invitations/${code}`);
  if ((await readModel(invitationRef))?.businessId === businessId) await invitationRef.delete();
  return {};
}

/** Makes the caller an owner. An existing owner, as in a retry, succeeds without consuming the code. */
export async function acceptInvitation({ firestore, clock }, { input: { code }, userId }) {
  await requireAccount(firestore, userId);
  return firestore.runTransaction(async (transaction) => {
    const invitationRef = firestore.doc(`invitations/${code}`);
    const invitation = await readModel(invitationRef, transaction);
    if (!invitation) throw createRefusal('not-found', 'We don’t recognize that code. Check it, or ask for a new one.');

    const businessRef = firestore.doc(`businesses/${invitation.businessId}`);
    // Not locked: the invitation's lock already orders acceptances, and a second lock can deadlock them.
    const business = await readModel(businessRef);
    if (!business.ownerIds.includes(userId)) {
      if (!isPending(invitation, clock.getNowMs())) {
        const cause = invitation.isUsed ? 'has already been used' : 'has expired';
        throw createRefusal('failed-precondition', `That code ${cause}. Ask for a new one.`);
      }
      transaction.update(invitationRef, { isUsed: true });
      transaction.update(businessRef, {
        ownerIds: FieldValue.arrayUnion(userId),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return { businessId: business.id, businessName: business.name };
  });
}

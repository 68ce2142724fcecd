import { requireOwnedBusiness } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { cancelInvitation, createInvitation, listPendingInvitations } from './invitations.js';
import { removeOwner } from './removeOwner.js';

async function listOwners(dependencies, { businessId, userId }) {
  const { auth, firestore } = dependencies;
  const { ownerIds } = await requireOwnedBusiness(firestore, { businessId, userId });
  const [profiles, { users: accounts }, invitations] = await Promise.all([
    firestore.getAll(...ownerIds.map((ownerId) => firestore.doc(`users/${ownerId}`))),
    auth.getUsers(ownerIds.map((uid) => ({ uid }))),
    listPendingInvitations(dependencies, businessId),
  ]);
  const owners = profiles.map((profile) => ({
    id: profile.id,
    displayName: profile.get('displayName') ?? null,
    email: accounts.find(({ uid }) => uid === profile.id)?.email ?? null,
  }));
  return { owners, invitations };
}

async function removeRequestedOwner(dependencies, { businessId, userId, ownerId }) {
  // Leaving needs no ownership check, so that its retry succeeds.
  if (ownerId !== userId) {
    const { ownerIds } = await requireOwnedBusiness(dependencies.firestore, { businessId, userId });
    // Otherwise invited staff could take the business from the person who claimed it.
    if (ownerId === ownerIds[0]) throw createRefusal('permission-denied', 'The primary owner can’t be removed.');
  }
  await removeOwner(dependencies, { businessId, userId: ownerId });
  return {};
}

const ACTION_HANDLERS = {
  list: listOwners,
  invite: createInvitation,
  cancel_invitation: cancelInvitation,
  remove: removeRequestedOwner,
};

export function manageOwners(dependencies, { input: { action, ...parameters }, userId }) {
  return ACTION_HANDLERS[action](dependencies, { ...parameters, userId });
}

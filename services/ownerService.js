import { callFunction } from './requests';

/** Resolves to `{ owners: [{ id, displayName, email }], invitations: [{ code, expiresAtMs }] }`. */
export function fetchOwners(firebase, businessId) {
  return callFunction(firebase, 'manageOwners', { action: 'list', businessId });
}

export function createInvitation(firebase, { businessId, requestId }) {
  return callFunction(firebase, 'manageOwners', { action: 'invite', businessId, requestId });
}

export function cancelInvitation(firebase, { businessId, code }) {
  return callFunction(firebase, 'manageOwners', { action: 'cancel_invitation', businessId, code });
}

export function removeOwner(firebase, { businessId, ownerId }) {
  return callFunction(firebase, 'manageOwners', { action: 'remove', businessId, ownerId });
}

/** Resolves to `{ businessId, businessName }`. */
export function acceptInvitation(firebase, { code }) {
  return callFunction(firebase, 'acceptInvitation', { code });
}

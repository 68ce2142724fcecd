import { MAX_PASSKEY_COUNT } from '../../shared/schemas/passkeys.js';
import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';
import { CHALLENGE_LIFETIME_MS, finishCeremony, loadWebAuthn, startCeremony } from './passkeyCeremonies.js';
import { getPasskeyRef, readPasskeys } from './passkeyStorage.js';

async function readPasskeysBelowLimit(firestore, userId) {
  const passkeys = await readPasskeys(firestore, userId);
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    throw createRefusal('failed-precondition', `You have ${MAX_PASSKEY_COUNT} passkeys. Remove one to add another.`);
  }
  return passkeys;
}

export async function startPasskeyRegistration(dependencies, { userId }) {
  const { auth, firestore, getConfig } = dependencies;
  const [{ generateRegistrationOptions }, { email }, passkeys] = await Promise.all([
    loadWebAuthn(),
    auth.getUser(userId),
    readPasskeysBelowLimit(firestore, userId),
  ]);
  const options = await generateRegistrationOptions({
    rpName: 'Flambeau',
    rpID: getConfig().passkeyRpId,
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    // Only a discoverable credential can sign in without an address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return startCeremony(dependencies, { options, userId });
}

export async function finishPasskeyRegistration(dependencies, { input, userId }) {
  const { clock, firestore } = dependencies;
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const { registrationInfo } = await finishCeremony(
    dependencies,
    { challengeId: input.challengeId, userId },
    (expectations) => verifyRegistrationResponse({ ...expectations, response: input.credential }),
  );
  await readPasskeysBelowLimit(firestore, userId);

  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  // create() fails if the credential ID is registered, so one account cannot replace another's passkey.
  await getPasskeyRef(firestore, credentialId).create({
    userId,
    credentialId,
    publicKey: Buffer.from(publicKey),
    counter,
    platform: input.platform,
    createdAt: new Date(clock.getNowMs()),
    lastUsedAt: null,
  });
  return {};
}

export async function listPasskeys({ firestore }, { userId }) {
  const passkeys = await readPasskeys(firestore, userId);
  return passkeys.map(({ id, platform, createdAtMs, lastUsedAtMs = null }) => ({
    id,
    platform,
    createdAtMs,
    lastUsedAtMs,
  }));
}

/** Does nothing for a passkey that is already removed or belongs to another account. */
export async function removePasskey({ firestore }, { input, userId }) {
  const passkeyRef = firestore.collection('passkeys').doc(input.passkeyId);
  if ((await readModel(passkeyRef))?.userId === userId) await passkeyRef.delete();
  return {};
}

import { logger } from 'firebase-functions';
import { MINUTE_MS } from '../../shared/durations.js';
import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

export function loadWebAuthn() {
  return import('@simplewebauthn/server');
}

/** Stores the challenge of `options`, and resolves to what the app needs. `userId` is null for a sign-in. */
export async function startCeremony({ clock, firestore }, { options, userId }) {
  const challengeRef = await firestore.collection('passkeyChallenges').add({
    challenge: options.challenge,
    userId,
    expiresAt: new Date(clock.getNowMs() + CHALLENGE_LIFETIME_MS),
  });
  return { challengeId: challengeRef.id, options };
}

/** iOS reports the associated domain as the origin. Android reports a hash of the app's signing certificate. */
function listExpectedOrigins({ passkeyRpId, androidCertificateFingerprints }) {
  const androidOrigins = androidCertificateFingerprints.map((fingerprint) => {
    const certificateHash = Buffer.from(fingerprint.trim().replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${certificateHash}`;
  });
  return [`https://${passkeyRpId}`, ...androidOrigins];
}

/** Deletes the challenge, and resolves to it unless it has expired or was issued to another `userId`. */
async function consumeChallenge({ clock, firestore }, { challengeId, userId }) {
  const challengeRef = firestore.collection('passkeyChallenges').doc(challengeId);
  const record = await firestore.runTransaction(async (transaction) => {
    const storedRecord = await readModel(challengeRef, transaction);
    transaction.delete(challengeRef);
    return storedRecord;
  });
  if (record?.userId !== userId || record.expiresAtMs <= clock.getNowMs()) {
    throw createRefusal('failed-precondition', 'That passkey request has expired. Try again.');
  }
  return record.challenge;
}

/**
 * Consumes the challenge, and resolves to the result of `verifyResponse(expectations)`, a call to
 * @simplewebauthn/server. Throws a refusal unless the response is verified.
 */
export async function finishCeremony(dependencies, { challengeId, userId }, verifyResponse) {
  const config = dependencies.getConfig();
  const expectations = {
    expectedChallenge: await consumeChallenge(dependencies, { challengeId, userId }),
    expectedOrigin: listExpectedOrigins(config),
    expectedRPID: config.passkeyRpId,
    requireUserVerification: true,
  };
  // The library throws for every mismatch but a wrong signature.
  const result = await verifyResponse(expectations).catch((error) => {
    logger.warn(`Passkey verification failed: ${error.message}`);
    return { verified: false };
  });
  if (!result.verified) throw createRefusal('permission-denied', 'We couldn’t verify that passkey.');
  return result;
}

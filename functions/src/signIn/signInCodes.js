import { createHmac, randomInt } from 'node:crypto';
import { MINUTE_MS } from '../../shared/durations.js';
import { formatCount } from '../../shared/formatting.js';
import { SIGN_IN_CODE } from '../../shared/schemas/signIn.js';
import { readModel } from '../core/access.js';
import { createRefusal } from '../core/refusal.js';

const CODE_LIFETIME_MS = SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS;
const LOCK_DURATION_MS = SIGN_IN_CODE.lockMinutes * MINUTE_MS;

const EMPTY_RECORD = { codes: [], failureCount: 0, lockedUntilMs: 0 };

function computeHmac({ getConfig }, ...parts) {
  return createHmac('sha256', getConfig().getSignInCodeSecret()).update(parts.join(' ')).digest('base64url');
}

function createLockRefusal(lockedUntilMs, nowMs) {
  const waitTime = formatCount(Math.ceil((lockedUntilMs - nowMs) / MINUTE_MS), 'minute');
  return createRefusal('resource-exhausted', `Too many wrong codes. Ask for a new one in ${waitTime}.`);
}

/**
 * Replaces the record of `email` with `getNewRecord(record, nowMs)` in a transaction, and resolves
 * to the new record. Throws resource-exhausted while the address is locked.
 */
function updateRecord(dependencies, email, getNewRecord) {
  const { firestore, clock } = dependencies;
  const recordRef = firestore.collection('signInCodes').doc(computeHmac(dependencies, email));

  return firestore.runTransaction(async (transaction) => {
    const storedRecord = await readModel(recordRef, transaction);
    const nowMs = clock.getNowMs();
    // A TTL policy can take a day to delete an expired record.
    const { codes, failureCount, lockedUntilMs } = storedRecord?.expiresAtMs > nowMs ? storedRecord : EMPTY_RECORD;
    if (lockedUntilMs > nowMs) throw createLockRefusal(lockedUntilMs, nowMs);

    const validCodes = codes.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
    const newRecord = getNewRecord({ ...EMPTY_RECORD, codes: validCodes, failureCount }, nowMs);
    transaction.set(recordRef, { ...newRecord, expiresAt: new Date(nowMs + LOCK_DURATION_MS) });
    return newRecord;
  });
}

/** Resolves to a new code for `email`. Earlier codes stay valid, and the failure count is kept. */
export async function issueCode(dependencies, email) {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digitCount)).padStart(SIGN_IN_CODE.digitCount, '0');
  const hmac = computeHmac(dependencies, email, code);
  await updateRecord(dependencies, email, (record, nowMs) => ({
    ...record,
    codes: [...record.codes, { hmac, expiresAtMs: nowMs + CODE_LIFETIME_MS, requestId: null }],
  }));
  return code;
}

function addFailure(record, nowMs) {
  const failureCount = record.failureCount + 1;
  return failureCount < SIGN_IN_CODE.maxFailureCount
    ? { ...record, failureCount }
    : { codes: [], failureCount, lockedUntilMs: nowMs + LOCK_DURATION_MS };
}

/**
 * Consumes `code` and revokes the other codes of `email`, or throws a refusal. A consumed code is
 * accepted again only with the same `requestId`, so that a lost response can be retried.
 */
export async function redeemCode(dependencies, { email, code, requestId }) {
  const hmac = computeHmac(dependencies, email, code);
  const { failureCount, lockedUntilMs } = await updateRecord(dependencies, email, (record, nowMs) => {
    const match = record.codes.find((entry) => entry.hmac === hmac && (entry.requestId ?? requestId) === requestId);
    return match ? { ...EMPTY_RECORD, codes: [{ ...match, requestId }] } : addFailure(record, nowMs);
  });

  // Thrown after the commit, because an error inside the transaction would roll back the count.
  if (lockedUntilMs > 0) throw createLockRefusal(lockedUntilMs, dependencies.clock.getNowMs());
  if (failureCount > 0) {
    const remainingTries = formatCount(SIGN_IN_CODE.maxFailureCount - failureCount, 'try', 'tries');
    throw createRefusal('permission-denied', `That code is wrong or has expired. ${remainingTries} left.`);
  }
}

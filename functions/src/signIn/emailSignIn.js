import { logger } from 'firebase-functions';
import { MINUTE_MS } from '../../shared/durations.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { createRefusal } from '../core/refusal.js';
import { buildCodeMail } from './codeMail.js';
import { createSession } from './sessions.js';
import { issueCode, redeemCode } from './signInCodes.js';

export const EMAIL_RATE_LIMIT = { name: 'signInCodeEmail', maxCount: 5, windowMs: 15 * MINUTE_MS };

/** Never looks up the account, so that known and unknown addresses get the same response. */
export async function requestSignInCode(dependencies, { input: { email } }) {
  await enforceRateLimit(dependencies, EMAIL_RATE_LIMIT, email);
  const code = await issueCode(dependencies, email);
  try {
    await dependencies.mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its codes are logged.
    logger.error('sendMail failed for a sign-in code', { code: error.code, responseCode: error.responseCode });
    throw createRefusal('failed-precondition', 'We couldn’t send the code. Check the address and try again.');
  }
  return {};
}

async function findOrCreateAuthUser(auth, email) {
  try {
    return await auth.createUser({ email, emailVerified: true });
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
    return auth.getUserByEmail(email);
  }
}

export async function verifySignInCode(dependencies, { input: { homeCity, ...redemption } }) {
  await redeemCode(dependencies, redemption);
  const { uid, emailVerified, disabled } = await findOrCreateAuthUser(dependencies.auth, redemption.email);
  // The client SDK can put an unverified address on an account, and whoever did so would keep access to it.
  if (disabled || !emailVerified) {
    throw createRefusal('failed-precondition', 'This address can’t sign in right now. Contact us for help.');
  }
  return createSession(dependencies, { userId: uid, homeCity });
}

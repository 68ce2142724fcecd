import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { createRefusal } from './refusal.js';

/**
 * Counts one request by `subject` in the current fixed window, and throws resource-exhausted past
 * `maxCount`. The increment precedes the read, so concurrent requests cannot exceed the limit and
 * do not queue on a transaction.
 */
export async function enforceRateLimit({ firestore, clock }, { name, maxCount, windowMs }, subject) {
  const windowIndex = Math.floor(clock.getNowMs() / windowMs);
  const counterId = createHash('sha256').update(`${name} ${windowIndex} ${subject}`).digest('base64url');
  const counterRef = firestore.collection('rateLimits').doc(counterId);

  await counterRef.set(
    { count: FieldValue.increment(1), expiresAt: new Date((windowIndex + 1) * windowMs) },
    { merge: true },
  );
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) {
    throw createRefusal('resource-exhausted', 'That’s a lot of tries. Wait a few minutes and try again.');
  }
}

import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../functions/shared/durations';
import { seedOwnedBusiness } from './ownedBusiness';
import { setUpServer } from './server';

export const REASON = 'This is an advertisement.';

/** `setUpServer` with a live business, its owner, a member and a moderator in `fixture`, before each test. */
export function setUpModerationServer() {
  const server = setUpServer();
  const { seed, callFunction, readDocument } = server;
  const fixture = {};
  let owned;

  beforeEach(async () => {
    owned = await seedOwnedBusiness(server, { liveUntil: new Date(Date.now() + HOUR_MS), liveMessage: 'Free shots' });
    const { city, owner, business } = owned;
    const [member, moderator] = await Promise.all([seed.addUser(city), seed.addUser(city, { role: 'moderator' })]);
    Object.assign(fixture, { city, owner, business, member, moderator });
  });

  function moderate(action, targetType, target, { user = fixture.moderator, ...fields } = {}) {
    const input = { action, requestId: randomUUID(), businessId: fixture.business.id, targetType, targetId: target.id };
    return callFunction('moderate', { ...input, ...fields }, { user });
  }

  return {
    ...server,
    fixture,
    moderate,
    hideTarget: (targetType, target, fields) => moderate('hide', targetType, target, { reason: REASON, ...fields }),
    readBusiness: () => readDocument(`businesses/${fixture.business.id}`),
    uploadPhoto: async () => ({ id: (await owned.uploadPhoto()).photoId }),
  };
}

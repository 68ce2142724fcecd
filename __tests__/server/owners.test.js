import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../functions/shared/durations';
import { MAX_OWNER_COUNT } from '../../functions/shared/limits';
import { removeOwner } from '../../functions/src/owners/removeOwner';
import { seedOwnedBusiness } from '../support/ownedBusiness';
import { setUpServer } from '../support/server';

const server = setUpServer();
const { dependencies, seed } = server;

const acceptInvitation = (code, user) => server.callFunction('acceptInvitation', { code }, { user });

async function seedTeam(fields) {
  const context = await seedOwnedBusiness(server, fields);
  const manageOwners = (data, user) => context.callAsOwner('manageOwners', data, user);
  const createCode = async (requestId = randomUUID()) => (await manageOwners({ action: 'invite', requestId })).code;

  async function addCoOwner(userFields) {
    const coOwner = await seed.addUser(context.city, userFields);
    await acceptInvitation(await createCode(), coOwner);
    return coOwner;
  }

  return { ...context, member: await seed.addUser(context.city), manageOwners, createCode, addCoOwner };
}

describe('invitations', () => {
  test('a code typed in lowercase with a dash makes its holder an owner', async () => {
    const { owner, member, createCode, readBusiness } = await seedTeam();
    const code = (await createCode()).toLowerCase();

    await acceptInvitation(` ${code.slice(0, 4)}-${code.slice(4)}`, member);

    expect((await readBusiness()).ownerIds).toEqual([owner.id, member.id]);
  });

  test('a repeated request returns the same code', async () => {
    const { createCode } = await seedTeam();

    expect(await createCode('request-1')).toBe(await createCode('request-1'));
  });

  test('a code admits one of two people who use it at once', async () => {
    const { city, member, createCode, readBusiness } = await seedTeam();
    const [code, otherMember] = await Promise.all([createCode(), seed.addUser(city)]);

    const results = await Promise.allSettled([acceptInvitation(code, member), acceptInvitation(code, otherMember)]);

    expect(results.find(({ reason }) => reason).reason.message).toContain('already been used');
    expect((await readBusiness()).ownerIds).toHaveLength(2);
  });

  test('a retried acceptance succeeds', async () => {
    const { business, member, createCode } = await seedTeam();
    const code = await createCode();
    await acceptInvitation(code, member);

    expect(await acceptInvitation(code, member)).toMatchObject({ businessId: business.id });
  });

  test('an owner who tries their own code does not use it up', async () => {
    const { owner, createCode, manageOwners } = await seedTeam();
    const code = await createCode();

    await acceptInvitation(code, owner);

    expect((await manageOwners({ action: 'list' })).invitations).toMatchObject([{ code }]);
  });

  test('a code expires after 48 hours', async () => {
    const { member, createCode } = await seedTeam();
    const code = await createCode();
    dependencies.clock.setNowMs(Date.now() + 48 * HOUR_MS);

    await expect(acceptInvitation(code, member)).rejects.toThrow('has expired');
  });

  test('a cancelled code is refused', async () => {
    const { member, createCode, manageOwners } = await seedTeam();
    const code = await createCode();

    await manageOwners({ action: 'cancel_invitation', code });

    await expect(acceptInvitation(code, member)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('an owner cannot cancel another business’s code', async () => {
    const [first, second] = await Promise.all([seedTeam(), seedTeam()]);

    await second.manageOwners({ action: 'cancel_invitation', code: await first.createCode() });

    expect(await first.findOwnedDocuments('invitations')).toHaveLength(1);
  });

  test('a deleted account cannot join', async () => {
    const { createCode } = await seedTeam();

    await expect(acceptInvitation(await createCode(), { id: 'deleted' })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('attempts are rate limited', async () => {
    const { member } = await seedTeam();
    dependencies.clock.setNowMs(Date.UTC(2027, 0, 15));
    for (let count = 0; count < 10; count += 1) {
      await expect(acceptInvitation('AAAA-AAAA', member)).rejects.toMatchObject({ code: 'not-found' });
    }

    await expect(acceptInvitation('AAAA-AAAA', member)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test('open invitations count toward the owner limit', async () => {
    const { createCode } = await seedTeam();
    for (let count = 1; count < MAX_OWNER_COUNT; count += 1) await createCode();

    await expect(createCode()).rejects.toThrow('up to 10 owners');
  });
});

describe('manageOwners', () => {
  test('lists the owners in order of joining, without used invitations', async () => {
    const { owner, addCoOwner, manageOwners } = await seedTeam();
    const coOwner = await addCoOwner({ displayName: 'Night manager' });

    expect(await manageOwners({ action: 'list' })).toEqual({
      owners: [
        { id: owner.id, displayName: null, email: owner.email },
        { id: coOwner.id, displayName: 'Night manager', email: coOwner.email },
      ],
      invitations: [],
    });
  });

  test.each([
    { action: 'list' },
    { action: 'invite', requestId: 'request-1' },
    { action: 'cancel_invitation', code: 'AAAAAAAA' },
    { action: 'remove', ownerId: 'owner-1' },
  ])('refuses $action from a user who is not an owner', async (data) => {
    const { member, manageOwners } = await seedTeam();

    await expect(manageOwners(data, member)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('a co-owner cannot remove the primary owner', async () => {
    const { owner, addCoOwner, manageOwners } = await seedTeam();

    await expect(manageOwners({ action: 'remove', ownerId: owner.id }, await addCoOwner())).rejects.toThrow(
      'primary owner',
    );
  });

  test('a removed co-owner cannot return with a code that they saw', async () => {
    const { addCoOwner, createCode, manageOwners } = await seedTeam();
    const coOwner = await addCoOwner();
    const code = await createCode();

    await manageOwners({ action: 'remove', ownerId: coOwner.id });

    await expect(acceptInvitation(code, coOwner)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('the primary owner can leave, and can retry it', async () => {
    const { owner, addCoOwner, manageOwners, readBusiness } = await seedTeam();
    const coOwner = await addCoOwner();

    await manageOwners({ action: 'remove', ownerId: owner.id });
    await manageOwners({ action: 'remove', ownerId: owner.id });

    expect(await readBusiness()).toMatchObject({ ownerIds: [coOwner.id], claimed: true });
  });
});

describe('removeOwner', () => {
  const removeUser = (business, user) => removeOwner(dependencies, { businessId: business.id, userId: user.id });

  test('keeps a co-owner’s uploads without their user ID', async () => {
    const { business, addCoOwner, uploadPhoto, findOwnedDocuments } = await seedTeam();
    const coOwner = await addCoOwner();
    await uploadPhoto({ user: coOwner });

    await removeUser(business, coOwner);

    expect(await findOwnedDocuments('photos')).toMatchObject([{ userId: null }]);
  });

  test('leaves a sole owner’s listing visible, unclaimed and no longer live', async () => {
    const liveFields = { liveUntil: new Date(Date.now() + HOUR_MS), liveMessage: 'Patio is open' };
    const { business, owner, readBusiness } = await seedTeam(liveFields);

    await removeUser(business, owner);

    const listing = await readBusiness();
    expect(listing).toMatchObject({ ownerIds: [], claimed: false, hidden: false, liveMessage: null });
    expect(listing.liveUntilMs).toBeLessThanOrEqual(dependencies.clock.getNowMs());
  });

  test('deletes a sole owner’s specials and future items, and keeps past events', async () => {
    const { business, owner, readBusiness, findOwnedDocuments } = await seedTeam();
    const pastEvent = await seed.addEvent(business, { startMs: Date.now() - DAY_MS });
    for (const addItem of [seed.addSpecial, seed.addEvent, seed.addPopup]) await addItem(business);

    await removeUser(business, owner);

    const items = await Promise.all(['specials', 'events', 'popups'].map(findOwnedDocuments));
    expect(items.flat()).toEqual([pastEvent]);
    expect((await readBusiness()).hasUpcomingItems).toBe(false);
  });

  test('deletes a sole owner’s uploads', async () => {
    const { business, owner, uploadPhoto, readBusiness, findOwnedDocuments } = await seedTeam();
    await uploadPhoto({ purpose: 'gallery' });
    await uploadPhoto({ purpose: 'event' });

    await removeUser(business, owner);

    expect(await findOwnedDocuments('photos')).toEqual([]);
    expect((await readBusiness()).photoUrls).toEqual([]);
  });

  test('completes on retry after an interrupted cleanup', async () => {
    const { business, owner, readBusiness, findOwnedDocuments } = await seedTeam();
    await seed.addSpecial(business);
    jest.spyOn(dependencies.firestore, 'batch').mockImplementationOnce(() => {
      throw new Error('Connection lost');
    });
    await expect(removeUser(business, owner)).rejects.toThrow('Connection lost');

    await removeUser(business, owner);

    expect(await findOwnedDocuments('specials')).toEqual([]);
    expect((await readBusiness()).claimed).toBe(false);
  });

  test('cleans up when the last two owners leave at once', async () => {
    const { business, owner, addCoOwner, readBusiness } = await seedTeam();
    const coOwner = await addCoOwner();
    await seed.addSpecial(business);

    await Promise.all([removeUser(business, owner), removeUser(business, coOwner)]);

    expect(await readBusiness()).toMatchObject({ ownerIds: [], claimed: false, hasUpcomingItems: false });
  });

  test('changes nothing for a user who is not an owner', async () => {
    const { business, member, readBusiness } = await seedTeam();

    await removeUser(business, member);

    expect(await readBusiness()).toEqual(business);
  });
});

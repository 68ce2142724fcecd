import { randomUUID } from 'node:crypto';
import { setUpModerationServer } from '../support/moderationServer';

const { fixture, firestore, seed, callFunction, findDocuments, uploadPhoto } = setUpModerationServer();

function submitReport(targetType, target, fields) {
  const input = { reportId: randomUUID(), businessId: fixture.business.id, targetType, targetId: target.id };
  return callFunction('submitReport', { ...input, reason: 'spam', details: '', ...fields }, { user: fixture.member });
}

const findReports = () => findDocuments('reports', { businessId: fixture.business.id });

test.each([
  ['business', () => fixture.business, 'The Copper Pelican'],
  ['live_message', () => fixture.business, 'Free shots'],
  ['special', () => seed.addSpecial(fixture.business), 'Happy hour · $1 oysters'],
  ['event', () => seed.addEvent(fixture.business), 'Gulf Coast trivia'],
  ['photo', uploadPhoto, 'Gallery photo'],
])('stores an open report on a %s with its text', async (targetType, addTarget, targetSummary) => {
  await submitReport(targetType, await addTarget());

  expect(await findReports()).toMatchObject([{ status: 'open', userId: fixture.member.id, targetType, targetSummary }]);
});

test('a retry stores one report', async () => {
  const reportId = randomUUID();
  await submitReport('business', fixture.business, { reportId });
  await submitReport('business', fixture.business, { reportId });

  expect(await findReports()).toHaveLength(1);
});

test('"other" needs details', async () => {
  await expect(submitReport('business', fixture.business, { reason: 'other' })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test('refuses an item of another business', async () => {
  const special = await seed.addSpecial(await seed.addBusiness(fixture.city));

  await expect(submitReport('special', special)).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses a hidden item', async () => {
  const special = await seed.addSpecial(fixture.business, { hidden: true });

  await expect(submitReport('special', special)).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses a broadcast that has ended', async () => {
  await firestore.doc(`businesses/${fixture.business.id}`).update({ liveUntil: new Date(0) });

  await expect(submitReport('live_message', fixture.business)).rejects.toMatchObject({ code: 'failed-precondition' });
});

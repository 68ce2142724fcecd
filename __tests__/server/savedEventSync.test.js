import fc from 'fast-check';
import { getMemberDocumentId } from '../../functions/shared/documents';
import { HOUR_MS } from '../../functions/shared/durations';
import { buildSavedEventCopy } from '../../functions/shared/savedEvents';
import { LATER_TIMES, START_MS, runTrigger, setUpSavedEventServer } from '../support/savedEventServer';
import { getDateAhead } from '../support/time';

const server = setUpSavedEventServer();
const { fixture, firestore, functions, seed, findDocuments, readDocument, recordChange } = server;
const { seedSavedEvent, updateBusiness, updateEvent, writeBusiness, writeEventDeletion, writeEventFields } = server;

const readSavedEvent = () => readDocument(fixture.savedEventPath);

/** Saves the fixture's event with `eventFields` changed, and resolves to a function that delivers the trigger. */
async function writeSavedEvent(eventFields) {
  const { member, event, business, savedEventPath } = fixture;
  const change = await recordChange(savedEventPath, () =>
    seed.addSavedEvent(member, { ...event, ...eventFields }, business),
  );
  return () => functions.syncNewSavedEvent.run(change);
}

describe('the saved copy', () => {
  test('follows an edit of the event', async () => {
    await updateEvent({ title: 'Music trivia', cover: 5, ...LATER_TIMES });

    expect(await readSavedEvent()).toMatchObject({ title: 'Music trivia', cover: 5, startMs: START_MS + HOUR_MS });
  });

  test('follows a cancellation', async () => {
    await updateEvent({ status: 'cancelled' });

    expect(await readSavedEvent()).toMatchObject({ status: 'cancelled' });
  });

  test('keeps the title of a deleted event, and records the removal', async () => {
    await runTrigger(writeEventDeletion());

    expect(await readSavedEvent()).toMatchObject({
      status: 'removed',
      title: fixture.event.title,
      removedAtMs: expect.any(Number),
    });
  });

  test('is unchanged by a deletion delivered again', async () => {
    const deliverTrigger = await writeEventDeletion();
    await deliverTrigger();
    const expectedCopy = await readSavedEvent();

    await deliverTrigger();

    expect(await readSavedEvent()).toEqual(expectedCopy);
  });

  test('is not recreated after the member has removed it', async () => {
    const deliverTrigger = await writeSavedEvent();
    await firestore.doc(fixture.savedEventPath).delete();

    await deliverTrigger();

    expect(await readSavedEvent()).toBeNull();
  });

  test('omits edits to a hidden event', async () => {
    await updateEvent({ hidden: true, title: 'Edited while hidden' });

    expect(await readSavedEvent()).toMatchObject({ status: 'unavailable', title: fixture.event.title });
  });

  test('follows a new business name', async () => {
    await updateBusiness({ name: 'The Brass Pelican' });

    expect(await readSavedEvent()).toMatchObject({ businessName: 'The Brass Pelican' });
  });

  test('is marked when the business closes on its day', async () => {
    await updateBusiness({ closedDates: [getDateAhead(1)] });

    expect(await readSavedEvent()).toMatchObject({ status: 'closed' });
  });

  test('is unavailable while the business is hidden', async () => {
    await updateBusiness({ hidden: true });

    expect(await readSavedEvent()).toMatchObject({ status: 'unavailable' });
  });

  test('is scheduled again when the business is restored', async () => {
    await updateBusiness({ hidden: true });
    await updateBusiness({ hidden: false });

    expect(await readSavedEvent()).toMatchObject({ status: 'scheduled' });
  });

  test.each(['new', 'overwritten'])('is corrected when a %s one holds outdated fields', async (kind) => {
    if (kind === 'new') await firestore.doc(fixture.savedEventPath).delete();

    await runTrigger(writeSavedEvent({ title: 'Old title' }));

    expect(await readSavedEvent()).toMatchObject({ title: fixture.event.title });
  });

  test('follows an edit that is reverted while its trigger is between its read and its commit', async () => {
    const deliverTrigger = await writeEventFields({ status: 'cancelled' });
    const batch = firestore.batch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () => updateEvent({ status: 'scheduled' }).then(commitBatch);
    jest.spyOn(firestore, 'batch').mockReturnValueOnce(batch);

    await deliverTrigger();

    expect(await readSavedEvent()).toMatchObject({ status: 'scheduled' });
  });

  test('is updated for each of 450 members', async () => {
    const batch = firestore.batch();
    for (let index = 1; index < 450; index += 1) {
      const userId = `member-${index}`;
      const copy = { userId, eventId: fixture.event.id, ...buildSavedEventCopy(fixture.event, fixture.business) };
      batch.set(firestore.doc(`savedEvents/${getMemberDocumentId(userId, fixture.event.id)}`), copy);
    }
    await batch.commit();

    await updateEvent({ status: 'cancelled' });

    expect(await findDocuments('savedEvents', { eventId: fixture.event.id, status: 'cancelled' })).toHaveLength(450);
  });

  test('has the last values whatever the order and repetition of triggers', async () => {
    const deliveryOrders = fc.shuffledSubarray([0, 1, 2, 3, 0, 1, 2, 3], { minLength: 8 });
    const property = fc.asyncProperty(deliveryOrders, async (deliveryOrder) => {
      await seedSavedEvent();
      const triggers = [
        await writeEventFields({ title: 'First title', hidden: true }),
        await writeBusiness({ name: 'First name', hidden: true }),
        await writeEventFields({ title: 'Last title', hidden: false }),
        await writeBusiness({ name: 'Last name', hidden: false }),
      ];

      for (const index of deliveryOrder) await triggers[index]();

      expect(await readSavedEvent()).toMatchObject({
        title: 'Last title',
        businessName: 'Last name',
        status: 'scheduled',
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 4 });
  });
});

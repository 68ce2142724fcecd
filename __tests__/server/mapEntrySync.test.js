import { unpackMapEntry } from '../../functions/shared/mapEntries';
import { setUpServer } from '../support/server';

const { seed, firestore, functions, readDocument, recordChange } = setUpServer();

let business;

const recordUpdate = (fields) => recordChange(`businesses/${business.id}`, (ref) => ref.update(fields));
const deliverEvent = (event) => functions.syncMapEntryOfBusiness.run(event);
const getEntrySnapshot = () => firestore.doc(`mapEntries/${business.id}`).get();
const readMapBusiness = async () => unpackMapEntry(await readDocument(`mapEntries/${business.id}`));

beforeEach(async () => {
  business = await seed.addBusiness(await seed.addCity());
});

test('a profile edit reaches the entry', async () => {
  await deliverEvent(await recordUpdate({ name: 'The Brass Heron' }));

  expect((await readMapBusiness()).name).toBe('The Brass Heron');
});

test('a rebuild of the items writes the entry without a trigger', async () => {
  await seed.addEvent(business, { title: 'Trivia' });

  expect((await readMapBusiness()).upcomingItems.events).toMatchObject([{ title: 'Trivia' }]);
});

test('hiding a business deletes its entry', async () => {
  await deliverEvent(await recordUpdate({ hidden: true }));

  expect((await getEntrySnapshot()).exists).toBe(false);
});

test('unhiding a business restores its entry', async () => {
  await deliverEvent(await recordUpdate({ hidden: true }));
  await deliverEvent(await recordUpdate({ hidden: false }));

  expect((await readMapBusiness()).name).toBe(business.name);
});

test('a late trigger does not restore the entry of a hidden business', async () => {
  const renameEvent = await recordUpdate({ name: 'The Brass Heron' });
  await deliverEvent(await recordUpdate({ hidden: true }));

  await deliverEvent(renameEvent);

  expect((await getEntrySnapshot()).exists).toBe(false);
});

test('an item written after its business was hidden does not restore the entry', async () => {
  await deliverEvent(await recordUpdate({ hidden: true }));

  await seed.addEvent(business);

  expect((await getEntrySnapshot()).exists).toBe(false);
});

test('going live leaves the entry unchanged', async () => {
  const { updateTime } = await getEntrySnapshot();

  await deliverEvent(await recordUpdate({ liveUntil: new Date(), liveMessage: 'Patio is open' }));

  expect((await getEntrySnapshot()).updateTime).toEqual(updateTime);
});

import { buildDemoDocuments } from '../../dev/demo/demoDocuments';
import { storeDemoDocuments } from '../../dev/demo/storeDemoDocuments';
import { DAY_MS } from '../../functions/shared/durations';
import { rebuildUpcomingItems } from '../../functions/src/items/upcomingItems';
import { connectBackend, createProjectId } from '../support/backend';

const backend = connectBackend(createProjectId());
const nowMs = Date.now();
const documents = buildDemoDocuments(nowMs);

beforeAll(async () => {
  await storeDemoDocuments(backend, buildDemoDocuments(nowMs - 9 * DAY_MS));
  await storeDemoDocuments(backend, documents);
});

test.each(['events', 'popups', 'savedEvents'])('a rerun leaves none of the earlier %s', async (collectionName) => {
  const listIds = (models) => models.map(({ id }) => id).sort();

  expect(listIds(await backend.findDocuments(collectionName))).toEqual(listIds(documents[collectionName]));
});

test.each(['demo-copper-pelican', 'demo-roux-on-wheels'])('the server derives the same fields for %s', async (id) => {
  const { upcomingItems, itemCounts } = await backend.readDocument(`businesses/${id}`);

  await rebuildUpcomingItems({ firestore: backend.firestore, clock: { getNowMs: () => nowMs } }, id);

  expect(await backend.readDocument(`businesses/${id}`)).toMatchObject({ upcomingItems, itemCounts });
});

test.each(['mapEntries', 'futureEvents'])('the server derives the same %s document', async (collectionName) => {
  const id = 'demo-copper-pelican';

  await rebuildUpcomingItems({ firestore: backend.firestore, clock: { getNowMs: () => nowMs } }, id);

  const expected = documents[collectionName].find((document) => document.id === id);
  expect(await backend.readDocument(`${collectionName}/${id}`)).toEqual(expected);
});

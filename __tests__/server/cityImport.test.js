import { randomUUID } from 'node:crypto';
import { unpackMapEntry } from '../../functions/shared/mapEntries';
import { readCityDirectory } from '../../scripts/cityImport/readCityDirectory';
import { writeCityDocument, writeListings } from '../../scripts/cityImport/writeCity';
import { connectBackend, createProjectId } from '../support/backend';
import { CITY_SETTINGS, setUpCityDirectories } from '../support/cityDirectory';

const { firestore, seed, findDocuments, readDocument } = connectBackend(createProjectId());
const createCityDirectory = setUpCityDirectories();

const OSM_FILE = { 'osm_venues.csv': 'osm_id,name,category,lat,lng,city_venue_id\nnode/7,Tide,bar,30.02,-90.03,1' };

let city;

beforeEach(() => {
  city = { ...CITY_SETTINGS, id: randomUUID() };
});

function buildVenueFile(name) {
  return { 'venues.csv': `id,name,category,lat,lng\n1,${name},bar,30.02,-90.03` };
}

async function importFiles(contentsByFileName, settings) {
  const cityFile = { 'city.json': JSON.stringify({ ...city, ...settings }) };
  const cityData = await readCityDirectory(await createCityDirectory({ ...cityFile, ...contentsByFileName }));
  await writeCityDocument(firestore, cityData);
  return writeListings(firestore, cityData);
}

function findListings() {
  return findDocuments('businesses', { cityId: city.id });
}

async function updateListing(fields) {
  const [{ id }] = await findListings();
  await firestore.doc(`businesses/${id}`).update(fields);
}

test('a venue becomes a visible, unclaimed listing', async () => {
  await importFiles(buildVenueFile('Spindrift'));

  expect(await findListings()).toMatchObject([{ name: 'Spindrift', claimed: false, hidden: false, ownerIds: [] }]);
});

test('a rerun with the same files changes no listing', async () => {
  await importFiles(buildVenueFile('Spindrift'));
  const expected = await findListings();

  await importFiles(buildVenueFile('Spindrift'));

  expect(await findListings()).toEqual(expected);
});

test('a renamed venue keeps its listing', async () => {
  await importFiles(buildVenueFile('Spindrift'));
  const [{ id }] = await findListings();

  await importFiles(buildVenueFile('Undertow'));

  expect(await findListings()).toMatchObject([{ id, name: 'Undertow' }]);
});

test.each([
  ['a new', ['Undertow']],
  ['a renamed', ['Spindrift', 'Undertow']],
])('%s venue has a current map entry', async (_, names) => {
  for (const name of names) await importFiles(buildVenueFile(name));

  const entries = await findDocuments('mapEntries', { cityId: city.id });
  expect(entries.map(unpackMapEntry)).toMatchObject([{ name: 'Undertow' }]);
});

test('a second source for an imported venue adds no listing', async () => {
  await importFiles(OSM_FILE);

  await importFiles({ ...OSM_FILE, ...buildVenueFile('Spindrift') });

  expect(await findListings()).toHaveLength(1);
});

test.each([
  ['claimed', { claimed: true, ownerIds: ['owner'], name: 'The owner’s name' }],
  ['hidden', { hidden: true, hiddenReason: 'Closed for good' }],
])('a rerun leaves a %s listing as it is', async (_, fields) => {
  await importFiles(buildVenueFile('Spindrift'));
  await updateListing(fields);
  const expected = await findListings();

  await importFiles(buildVenueFile('Undertow'));

  expect(await findListings()).toEqual(expected);
});

test('a listing that is claimed during the import is not overwritten', async () => {
  await importFiles(buildVenueFile('Spindrift'));
  const staleResult = await firestore.collection('businesses').where('cityId', '==', city.id).get();
  await updateListing({ claimed: true });
  jest.spyOn(firestore, 'collection').mockReturnValueOnce({ where: () => ({ get: async () => staleResult }) });

  const counts = await importFiles(buildVenueFile('Undertow'));

  expect(counts.conflicting).toBe(1);
  expect(await findListings()).toMatchObject([{ name: 'Spindrift' }]);
});

test('a venue that its owner has already added is not listed again', async () => {
  const business = await seed.addBusiness(city, { name: 'The Spindrift', lat: 30.0201, lng: -90.03, claimed: true });

  await importFiles(buildVenueFile('Spindrift'));

  expect(await findListings()).toEqual([business]);
});

test('the city credits its named sources and OpenStreetMap', async () => {
  await importFiles(OSM_FILE, { credits: ['Port Example open data'] });

  expect((await readDocument(`cities/${city.id}`)).credits).toEqual([
    'Port Example open data',
    expect.stringContaining('© OpenStreetMap contributors'),
  ]);
});

test('a rerun that names no credits keeps the stored ones', async () => {
  await importFiles({}, { credits: ['Port Example open data'] });

  await importFiles({});

  expect((await readDocument(`cities/${city.id}`)).credits).toEqual(['Port Example open data']);
});

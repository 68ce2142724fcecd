import { randomUUID } from 'node:crypto';
import { readAddressFile } from '../../functions/src/adapters/addressFiles';
import { CITY_SETTINGS, setUpCityDirectories } from '../support/cityDirectory';
import { setUpCommand } from '../support/commands';

const { findDocuments, readDocument, runCommand } = setUpCommand('scripts/importCity.js');
const createCityDirectory = setUpCityDirectories();

async function runImport(...flags) {
  const cityId = randomUUID();
  const directory = await createCityDirectory({
    'city.json': JSON.stringify({ ...CITY_SETTINGS, id: cityId }),
    'venues.csv': 'name,category,lat,lng\nSpindrift,bar,30.02,-90.03\nNowhere,bar,,-90.03',
    'addresses.csv': 'number,street,lat,lng\n12,Dock St,30.02,-90.03',
  });
  return { ...runCommand(directory, '--address-directory', directory, ...flags), cityId, directory };
}

describe('an import', () => {
  let result;

  beforeAll(async () => {
    result = await runImport('--credit', 'Port Example open data');
  });

  test('writes the city and its listings', async () => {
    expect(result.status).toBe(0);
    expect(await readDocument(`cities/${result.cityId}`)).toMatchObject({ credits: ['Port Example open data'] });
    expect(await findDocuments('businesses', { cityId: result.cityId })).toMatchObject([{ name: 'Spindrift' }]);
  });

  test('writes the address file that the functions read', async () => {
    expect(await readAddressFile(result.directory, result.cityId)).toEqual([
      { number: 12, street: 'Dock St', lat: 30.02, lng: -90.03 },
    ]);
  });

  test('prints each rejected row', () => {
    expect(result.stderr).toContain('Rejected venues.csv line 3: lat is empty');
  });
});

test('a dry run prints the totals and writes nothing', async () => {
  const { stdout, cityId, directory } = await runImport('--dry-run');

  expect(stdout).toContain('Listings: 1');
  expect(await readDocument(`cities/${cityId}`)).toBeNull();
  expect(await readAddressFile(directory, cityId)).toEqual([]);
});

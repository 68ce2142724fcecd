import { setUpServer } from '../support/server';

const ROYAL_STREET = { number: 600, street: 'Royal St', lat: 29.9574, lng: -90.0655 };
const loadAddresses = jest.fn(async () => [ROYAL_STREET]);
const { seed, callFunction } = setUpServer({ loadAddresses });

let city;
let user;

beforeEach(async () => {
  loadAddresses.mockClear();
  city = await seed.addCity();
  user = await seed.addUser(city);
});

const geocode = async (request) => (await callFunction('geocode', { cityId: city.id, ...request }, { user })).results;

test('finds an address with its neighborhood', async () => {
  expect(await geocode({ query: '600 royal new orleans' })).toEqual([
    { kind: 'address', label: '600 Royal St', lat: 29.9574, lng: -90.0655, neighborhood: 'French Quarter' },
  ]);
});

test.each(['quarter', 'French Q', 'french quartr, New Orleans'])('finds a neighborhood by %j', async (query) => {
  expect(await geocode({ query })).toMatchObject([{ kind: 'neighborhood', label: 'French Quarter' }]);
});

test('finds the address nearest to a position', async () => {
  expect(await geocode({ position: { lat: 29.9575, lng: -90.0655 } })).toMatchObject([{ label: '600 Royal St' }]);
});

test('loads the addresses of a city once', async () => {
  await geocode({ query: 'royal' });
  await geocode({ query: '600 royal' });

  expect(loadAddresses).toHaveBeenCalledTimes(1);
});

test('refuses an unknown city', async () => {
  await expect(geocode({ cityId: 'atlantis', query: 'royal' })).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses an oversized query', async () => {
  await expect(geocode({ query: 'a'.repeat(121) })).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('punctuation alone finds nothing', async () => {
  expect(await geocode({ query: ', #' })).toEqual([]);
});

import { geohashForLocation } from 'geofire-common';
import { deriveLocationFields } from '../../functions/src/businesses/location';
import { seedOwnedBusiness } from '../support/ownedBusiness';
import { setUpServer } from '../support/server';

const server = setUpServer();

const MARIGNY_ADDRESS = { lat: 29.9641, lng: -90.0575, label: '623 Frenchmen St' };

function buildRequest(fields) {
  return {
    profile: {
      name: 'Blue Heron',
      category: 'bar',
      tags: [],
      phone: null,
      website: null,
      location: MARIGNY_ADDRESS,
      ...fields,
    },
  };
}

test('a new address sets the position, geohash and neighborhood with the rest of the profile', async () => {
  const { callAsOwner, readBusiness } = await seedOwnedBusiness(server);

  await callAsOwner('updateBusinessProfile', buildRequest());

  expect(await readBusiness()).toMatchObject({
    name: 'Blue Heron',
    address: '623 Frenchmen St',
    lat: 29.9641,
    lng: -90.0575,
    geohash: geohashForLocation([29.9641, -90.0575]),
    neighborhood: 'Marigny',
  });
});

test.each([
  ['with', MARIGNY_ADDRESS, 1],
  ['without', null, 0],
])('becoming mobile %s a new location keeps only the neighborhood', async (_, location, neighborhoodIndex) => {
  const { city, callAsOwner, readBusiness } = await seedOwnedBusiness(server);
  const { name, centerLat, centerLng } = city.neighborhoods[neighborhoodIndex];

  await callAsOwner('updateBusinessProfile', buildRequest({ category: 'food_truck', location }));

  expect(await readBusiness()).toMatchObject({
    address: null,
    lat: centerLat,
    lng: centerLng,
    geohash: geohashForLocation([centerLat, centerLng]),
    neighborhood: name,
  });
});

test.each([
  ['a fixed category without an address', { location: null }, 'Choose your address'],
  ['an address outside the city', { location: { lat: 30.45, lng: -91.19, label: 'Baton Rouge' } }, 'outside the area'],
  ['a field that only the server writes', { claimed: false }, 'claimed'],
])('refuses %s and writes nothing', async (_, fields, expectedMessage) => {
  const { business, callAsOwner, readBusiness } = await seedOwnedBusiness(server, { category: 'popup', address: null });

  await expect(callAsOwner('updateBusinessProfile', buildRequest(fields))).rejects.toThrow(expectedMessage);
  expect(await readBusiness()).toEqual(business);
});

test('refuses a user who is not an owner', async () => {
  const { city, callAsOwner } = await seedOwnedBusiness(server);

  await expect(
    callAsOwner('updateBusinessProfile', buildRequest(), await server.seed.addUser(city)),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('a mobile business in a city without neighborhoods takes the city’s center', async () => {
  const city = await server.seed.addCity({ neighborhoods: [] });

  expect(deriveLocationFields(city, { category: 'popup', location: MARIGNY_ADDRESS })).toMatchObject({
    lat: city.centerLat,
    lng: city.centerLng,
    neighborhood: city.name,
  });
});

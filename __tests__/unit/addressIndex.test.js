import fc from 'fast-check';
import { getDistanceMeters } from '../../functions/shared/geo';
import { createAddressIndex, findNearestAddress, searchAddresses } from '../../functions/src/geocoding/addressIndex';

const BLOCK_DEGREES = 0.001;
const SIDE_DEGREES = 0.0003;

/** A street that runs north. A block has 40 numbers, and the odd ones are on the east side. */
function getPosition(number, streetIndex = 0) {
  const blockPosition = Math.floor(number / 100) + (number % 100) / 40;
  return { lat: 29.95 + blockPosition * BLOCK_DEGREES, lng: -90.07 + streetIndex * 0.01 + (number % 2) * SIDE_DEGREES };
}

const STREETS = [
  'Royal St',
  'Saint Charles Ave',
  'N Rampart St',
  'S Rampart St',
  'Canal St',
  'De Soto St',
  'N d’Orgenois St',
  'Père Antoine Aly',
  'First St',
  '12th St',
  'Martin Luther King, Jr. Blvd',
  'Louis Prima Dr E',
  'West End Blvd',
  'Oak St',
  'Clara St',
  'Clark St',
  'New Orleans St',
];
const NUMBERS = [600, 601, 620, 621, 636, 700, 701, 720, 721];

const addresses = STREETS.flatMap((street, streetIndex) =>
  NUMBERS.map((number) => ({ number, street, ...getPosition(number, streetIndex) })),
);
const addressIndex = createAddressIndex(addresses, { cityName: 'New Orleans' });

const searchLabels = (query) => searchAddresses(addressIndex, query).map(({ label }) => label);

describe('searchAddresses', () => {
  test('returns the stored position of a known address', () => {
    expect(searchAddresses(addressIndex, '620 Royal St')).toEqual([{ label: '620 Royal St', ...getPosition(620) }]);
  });

  test.each([
    ['600 St. Charles Avenue', '600 Saint Charles Ave'],
    ['600 saint charles', '600 Saint Charles Ave'],
    ['600 North Rampart Street', '600 N Rampart St'],
    ['600 Royal St, New Orleans, LA 70130', '600 Royal St'],
    ['600 royal st new orleans la 70130-2100', '600 Royal St'],
    ['600 Royal New Orleans', '600 Royal St'],
    ['600 Royal NOLA 70130', '600 Royal St'],
    ['600 New Orleans St New Orleans', '600 New Orleans St'],
    ['600 New Orleans St', '600 New Orleans St'],
    ['600A Royal St #3', '600 Royal St'],
    ['600-02 Royal Suite 4', '600 Royal St'],
    ['600 1/2 Royal St', '600 Royal St'],
    ['600 Desoto', '600 De Soto St'],
    ['600 N Dorgenois', '600 N d’Orgenois St'],
    ['600 pere antoine alley', '600 Père Antoine Aly'],
    ['600 1st St', '600 First St'],
    ['600 Martin Luther King Blvd', '600 Martin Luther King, Jr. Blvd'],
    ['600 Martin Luther King, Jr. Blvd, New Orleans', '600 Martin Luther King, Jr. Blvd'],
    ['600 Louis Prima Drive East', '600 Louis Prima Dr E'],
    ['600 West End Boulevard', '600 West End Blvd'],
    ['600 Roy', '600 Royal St'],
    ['600 Royl St', '600 Royal St'],
    ['600 Roayl St', '600 Royal St'],
    ['600 Royal Stret', '600 Royal St'],
    ['12th St', '12th St'],
  ])('reads %j as %j', (query, expectedLabel) => {
    expect(searchLabels(query)).toEqual([expectedLabel]);
  });

  test('offers both halves of a street when the direction is left out', () => {
    expect(searchLabels('600 Rampart')).toEqual(['600 N Rampart St', '600 S Rampart St']);
  });

  test.each([
    ['an unknown street', '600 Bourbon St'],
    ['another suffix', '600 Canal Blvd'],
    ['another direction', '600 E Rampart St'],
    ['another trailing direction', '600 Louis Prima Dr W'],
    ['another first letter', '600 Loyal St'],
    ['another ordinal', '600 13th St'],
    ['a longer name', '600 Oak Hollow Dr'],
    ['a short name with a typo', '600 Oat St'],
    ['a typo with two corrections', '600 Clare St'],
    ['a number beyond the street', '4000 Royal St'],
    ['a number alone', '600'],
    ['punctuation alone', ' ,# '],
  ])('returns nothing for %s', (_, query) => {
    expect(searchLabels(query)).toEqual([]);
  });

  test.each([610, 611, 630, 637, 710])('interpolates the missing number %d to within 15 m', (number) => {
    const [result] = searchAddresses(addressIndex, `${number} Royal St`);
    expect(getDistanceMeters(result, getPosition(number))).toBeLessThan(15);
  });

  test('places a number past the last known one in its own block', () => {
    expect(searchAddresses(addressIndex, '730 Royal St')).toEqual([{ label: '730 Royal St', ...getPosition(720) }]);
  });

  test('does not interpolate between distant stretches of a street', () => {
    const stretches = [100, 5000].map((number) => ({ number, street: 'Royal St', ...getPosition(number) }));
    expect(searchAddresses(createAddressIndex(stretches), '2500 Royal St')).toEqual([]);
  });

  test('returns finite positions for any text', () => {
    const queryArbitrary = fc.tuple(fc.nat(900), fc.constantFrom('', ...STREETS), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(queryArbitrary, (parts) =>
        searchAddresses(addressIndex, parts.join(' ')).every(({ lat, lng }) => Number.isFinite(lat + lng)),
      ),
      { seed: 1 },
    );
  });
});

describe('findNearestAddress', () => {
  test('returns the closest known address', () => {
    expect(findNearestAddress(addressIndex, getPosition(618)).label).toBe('620 Royal St');
  });

  test('returns null far from every address', () => {
    expect(findNearestAddress(addressIndex, getPosition(2000))).toBeNull();
  });
});

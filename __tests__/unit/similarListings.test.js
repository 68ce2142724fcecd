import { areNamesSimilar, findSimilarListings } from '../../functions/shared/similarListings';

test.each([
  ['The Copper Pelican', 'copper pelican bar & grill'],
  ['Copper Pelican', 'Coper Pelican'],
  ['Tujague’s', 'Tujagues Restaurant'],
  ['Đông Phương', 'Dong Phuong Bakery'],
])('%j resembles %j', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(true);
});

test.each([
  ['Marlowe Coffee', 'Levee Coffee'],
  ['Bar Uno', 'Bar Duo'],
  ['🍺', '🌮'],
])('%j does not resemble %j', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(false);
});

test('only a listing within 100 m is similar', () => {
  const near = { name: 'Copper Pelican', lat: 29.9608, lng: -90.06 };
  const far = { name: 'Copper Pelican', lat: 29.961, lng: -90.06 };

  expect(findSimilarListings([near, far], { name: 'Copper Pelican', position: { lat: 29.96, lng: -90.06 } })).toEqual([
    near,
  ]);
});

import { createInitialPin, createPin, describePin, movePin, renamePin } from '../../utils/locationPin';

const city = {
  name: 'New Orleans',
  centerLat: 29.95,
  centerLng: -90.07,
  bounds: { north: 30, south: 29.9, east: -90, west: -90.1 },
  neighborhoods: [],
};
const addressPin = createPin({ lat: 29.96, lng: -90.06, label: '600 Royal St' });
const NEXT_DOOR = { lat: 29.9603, lng: -90.06 };
const NEXT_BLOCK = { lat: 29.962, lng: -90.06 };

test('a small adjustment keeps the address', () => {
  expect(movePin(addressPin, NEXT_DOOR)).toMatchObject({ position: NEXT_DOOR, label: '600 Royal St' });
});

test('a longer move drops the address', () => {
  expect(movePin(addressPin, NEXT_BLOCK).label).toBeNull();
});

test('a typed label holds wherever the pin goes', () => {
  expect(movePin(renamePin(addressPin, 'Pier 9'), NEXT_BLOCK).label).toBe('Pier 9');
});

test('an unnamed pin takes the nearest address', () => {
  expect(describePin(createPin(NEXT_BLOCK), city, '812 Royal St').label).toBe('Near 812 Royal St');
});

test('a user outside the city starts at its center', () => {
  const pin = createInitialPin({ city, value: null, userPosition: { lat: 35.68, lng: 139.69 } });
  expect(pin.position).toEqual({ lat: 29.95, lng: -90.07 });
});

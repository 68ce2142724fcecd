import { findMissingIndex } from '../support/indexCoverage';

function buildShape(collection, filters, orders = []) {
  return {
    collection,
    filters: filters.map((filter) => filter.split(' ')).map(([field, operator]) => ({ field, operator })),
    orders,
  };
}

test('equality filters need no composite index', () => {
  expect(findMissingIndex(buildShape('claims', ['businessId ==', 'status ==']))).toBeNull();
});

test('a declared composite index covers its filters in any order', () => {
  expect(findMissingIndex(buildShape('events', ['end >', 'hidden ==', 'businessId ==']))).toBeNull();
});

test('an undeclared combination of an equality and a range is reported', () => {
  expect(findMissingIndex(buildShape('events', ['type ==', 'start >']))).toBe(
    'events: type ASCENDING, start ASCENDING',
  );
});

test('the opposite direction of a declared index is reported', () => {
  const shape = buildShape('events', ['businessId =='], [{ field: 'end', direction: 'desc' }]);
  expect(findMissingIndex(shape)).toBe('events: businessId ASCENDING, end DESCENDING');
});

test('a filter on a field that is exempt from indexing is reported', () => {
  expect(findMissingIndex(buildShape('businesses', ['upcomingItems.isTruncated ==']))).not.toBeNull();
});

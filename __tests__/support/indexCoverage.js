import { fieldOverrides, indexes } from '../../firestore.indexes.json';

// A query shape is `{ collection, filters: [{ field, operator }], orders: [{ field, direction }] }`.

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];

function isExempt(collection, field) {
  const findOverride = (fieldPath) =>
    fieldOverrides.find((override) => override.collectionGroup === collection && override.fieldPath === fieldPath);
  return (findOverride(field) ?? findOverride(field.split('.')[0]) ?? findOverride('*'))?.indexes.length === 0;
}

/** Returns the fields of the index that the query scans: `prefix` in any order, then `suffix` in order. */
function getRequiredFields({ filters, orders }) {
  const listFields = (isMatch) => [
    ...new Set(filters.filter(({ operator }) => isMatch(operator)).map(({ field }) => field)),
  ];
  const rangeFields = listFields((operator) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator));
  const implicitOrders = rangeFields
    .filter((field) => !orders.some((order) => order.field === field))
    .sort()
    .map((field) => ({ field, direction: 'asc' }));
  return {
    prefix: [
      ...listFields((operator) => EQUALITY_OPERATORS.includes(operator)).map((field) => `${field} ASCENDING`),
      ...listFields((operator) => ARRAY_OPERATORS.includes(operator)).map((field) => `${field} CONTAINS`),
    ],
    suffix: [...orders, ...implicitOrders].map(
      ({ field, direction }) => `${field} ${direction === 'desc' ? 'DESCENDING' : 'ASCENDING'}`,
    ),
  };
}

function matchesIndex(index, { prefix, suffix }) {
  const fields = index.fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return (
    fields.slice(0, prefix.length).sort().join() === [...prefix].sort().join() &&
    fields.slice(prefix.length).join() === suffix.join()
  );
}

/** Describes the index that production would demand for `shape`, or returns null if it has one. */
export function findMissingIndex(shape) {
  const required = getRequiredFields(shape);
  const fields = [...required.prefix, ...required.suffix];
  if (indexes.some((index) => index.collectionGroup === shape.collection && matchesIndex(index, required))) return null;

  // Firestore merges single-field indexes for equality filters only.
  const isEqualityOnly =
    shape.orders.length === 0 && shape.filters.every(({ operator }) => EQUALITY_OPERATORS.includes(operator));
  const hasSingleFieldIndexes = fields.every((field) => !isExempt(shape.collection, field.split(' ')[0]));
  return (fields.length <= 1 || isEqualityOnly) && hasSingleFieldIndexes
    ? null
    : `${shape.collection}: ${fields.join(', ')}`;
}

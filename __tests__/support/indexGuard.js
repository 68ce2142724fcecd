import { CollectionReference, Query, Transaction } from 'firebase-admin/firestore';
import { findMissingIndex } from './indexCoverage';

// The emulator does not enforce indexes. This fails any test in which the app, the functions or an
// operator command runs a query that firestore.indexes.json does not cover.

const PRODUCTION_FRAME_PATTERN = /\/(functions\/src|services|scripts)\//;

const missingIndexes = new Set();
const shapes = new WeakMap();

function extendShape(query, { filters = [], orders = [] }) {
  const shape = shapes.get(query) ?? { collection: query.id, filters: [], orders: [] };
  const isNamedField = ({ field }) => typeof field === 'string';
  return {
    ...shape,
    filters: [...shape.filters, ...filters.filter(isNamedField)],
    orders: [...shape.orders, ...orders.filter(isNamedField)],
  };
}

function checkShape(shape) {
  const missingIndex = shape && findMissingIndex(shape);
  if (missingIndex) missingIndexes.add(missingIndex);
}

const CONSTRAINT_READERS = {
  where: (field, operator) => ({ filters: [{ field, operator }] }),
  orderBy: (field, direction = 'asc') => ({ orders: [{ field, direction }] }),
};

function wrapMethod(prototype, name, onCall) {
  const original = prototype[name];
  prototype[name] = function wrappedMethod(...parameters) {
    const result = original.apply(this, parameters);
    onCall(this, parameters, result);
    return result;
  };
}

for (const name of ['where', 'orderBy', 'limit', 'select', 'startAt', 'startAfter', 'endAt']) {
  wrapMethod(Query.prototype, name, (query, parameters, result) => {
    const isTracked =
      shapes.has(query) || (query instanceof CollectionReference && PRODUCTION_FRAME_PATTERN.test(new Error().stack));
    if (isTracked) shapes.set(result, extendShape(query, CONSTRAINT_READERS[name]?.(...parameters) ?? {}));
  });
}
for (const name of ['get', 'count', 'stream'])
  wrapMethod(Query.prototype, name, (query) => checkShape(shapes.get(query)));
wrapMethod(Transaction.prototype, 'get', (transaction, [query]) => checkShape(shapes.get(query)));

/** Returns the client SDK with a `query` that is checked. */
export function guardClientQueries(sdk) {
  const constraints = new WeakMap();
  const trackConstraint =
    (name) =>
    (...parameters) => {
      const constraint = sdk[name](...parameters);
      constraints.set(constraint, CONSTRAINT_READERS[name](...parameters));
      return constraint;
    };

  function query(baseQuery, ...queryConstraints) {
    const readAll = (part) => queryConstraints.flatMap((constraint) => constraints.get(constraint)?.[part] ?? []);
    const result = sdk.query(baseQuery, ...queryConstraints);
    shapes.set(result, extendShape(baseQuery, { filters: readAll('filters'), orders: readAll('orders') }));
    checkShape(shapes.get(result));
    return result;
  }

  return { ...sdk, query, where: trackConstraint('where'), orderBy: trackConstraint('orderBy') };
}

afterEach(() => {
  const found = [...missingIndexes];
  missingIndexes.clear();
  expect({ missingIndexes: found }).toEqual({ missingIndexes: [] });
});

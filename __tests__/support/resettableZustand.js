const zustand = jest.requireActual('zustand');

const stores = [];

function create(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

/** Returns every store to its initial state, as a new process would find it. */
function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

module.exports = { ...zustand, create, resetStores };

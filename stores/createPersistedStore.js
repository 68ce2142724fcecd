import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistedStores = [];

/** Creates a zustand store kept in AsyncStorage. `options` go to zustand's `persist`. */
export function createPersistedStore(name, initializer, options) {
  const store = create(
    persist(initializer, {
      name: `flambeau:${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
  persistedStores.push(store);
  return store;
}

/** Resolves once every persisted store holds its saved state. An unreadable one keeps its defaults. */
export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}

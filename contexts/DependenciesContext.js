import { createContext, use } from 'react';

export const DependenciesContext = createContext(null);

/** Returns the adapters that the entry point passed to `App`. */
export function useDependencies() {
  return use(DependenciesContext);
}

import { useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';

/** Returns one random ID for the life of the component, so that a retried write is not duplicated. */
export default function useStableId() {
  const { createId } = useDependencies();
  const [id] = useState(() => createId());
  return id;
}

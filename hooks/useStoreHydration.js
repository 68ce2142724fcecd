import { useEffect, useState } from 'react';
import { hydrateStores } from '../stores/createPersistedStore';

export default function useStoreHydration() {
  const [isHydrated, setIsHydrated] = useState(false);
  useEffect(() => {
    hydrateStores().then(() => setIsHydrated(true));
  }, []);
  return isHydrated;
}

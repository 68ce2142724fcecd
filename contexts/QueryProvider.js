import { QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryClient } from '../services/queryClient';
import { startCachePersistence } from '../services/queryPersistence';
import { useSessionStore } from '../stores/sessionStore';
import { useDependencies } from './DependenciesContext';

/** Provides the query cache, and renders `children` once the account's persisted cache is restored. */
export default function QueryProvider({ children }) {
  const { crashReporter, network } = useDependencies();
  const userId = useSessionStore((state) => state.userId);
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => onlineManager.setEventListener(network.subscribe), [network]);

  useEffect(() => {
    const persistence = startCachePersistence(queryClient, userId);
    persistence.restorePromise.then(() => setIsRestored(true));
    return () => {
      persistence.stop();
      const hasSignedOut = userId !== null && useSessionStore.getState().userId !== userId;
      if (hasSignedOut) persistence.clear();
    };
  }, [queryClient, userId]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}

import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isConnectionError } from '../utils/errors';
import { PERSISTED_RESOURCES } from './queryPersistence';

export function createQueryClient(crashReporter) {
  function reportError(error) {
    if (!isConnectionError(error)) crashReporter.captureError(error);
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      queries: { retry: false },
      // By default an offline mutation pauses, which would leave its spinner running.
      mutations: { networkMode: 'always' },
    },
  });
  // Garbage collection would also remove a query from the persisted cache.
  for (const { name } of PERSISTED_RESOURCES) queryClient.setQueryDefaults([name], { gcTime: Infinity });
  return queryClient;
}

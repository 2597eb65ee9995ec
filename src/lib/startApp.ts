import type { QueryClient } from '@tanstack/react-query';

import { configureApiClient } from '@/lib/api/client';
import { persistQueryCache } from '@/lib/queries/persistence';
import { createQueryClient } from '@/lib/queries/queryClient';
import type { Services } from '@/lib/services';
import { restorePersistedStores } from '@/lib/stores/createPersistedStore';
import { restoreExpiredSession } from '@/lib/stores/reportQueue';
import { persistSession } from '@/lib/stores/session';

export interface AppRuntime {
  queryClient: QueryClient;
  stop(): void;
}

/** Configures the API client and restores everything that the device stores. It needs no network. */
export async function startApp(services: Services): Promise<AppRuntime> {
  configureApiClient(services.apiUrl);
  const queryClient = createQueryClient(services);
  const [stopSessionPersistence] = await Promise.all([persistSession(services), restorePersistedStores()]);
  restoreExpiredSession();
  // The cache's slots are a persisted store, so the cache is restored last.
  const stopCachePersistence = await persistQueryCache(queryClient);

  return {
    queryClient,
    stop() {
      stopSessionPersistence();
      stopCachePersistence();
      queryClient.clear();
    },
  };
}

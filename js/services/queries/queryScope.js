import {QueryClient} from '@tanstack/react-query';
import {createCachePersister} from './cachePersister';
import {createListenerRegistry} from './listenerRegistry';

function isPersistedQuery({queryKey, state}) {
  return Boolean(queryKey[0]?.isPersisted) && state.status === 'success';
}

/** Creates the cache of one account. Restoring under a different scopeId deletes the stored cache. */
export function createQueryScope({firebase, storage}, scopeId) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', retry: (failureCount, error) => Boolean(error.isTransient) && failureCount < 1},
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
  let isMounted = false;
  const persister = createCachePersister({
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    // Writes are throttled, and one that ran after sign-out would restore the deleted cache.
    setItem: (key, value) => (isMounted ? storage.setItem(key, value) : undefined),
  });

  return {
    queryClient,
    listenerRegistry: createListenerRegistry(queryClient, firebase),
    persistOptions: {
      persister,
      buster: scopeId,
      maxAge: Infinity,
      dehydrateOptions: {shouldDehydrateQuery: isPersistedQuery},
    },
    mount() {
      isMounted = true;
      return () => {
        isMounted = false;
      };
    },
  };
}

import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {shallow} from 'zustand/shallow';

/**
 * Creates a persister that writes only when a persisted result has changed. react-query persists after an event of any
 * query, so opening a screen would otherwise serialize every open case again.
 */
export function createCachePersister(storage) {
  let storedResults = null;
  const persister = createAsyncStoragePersister({
    key: 'query-cache',
    storage,
    // Called after a failed write, which the next event then repeats.
    retry() {
      storedResults = null;
    },
  });
  return {
    ...persister,
    async persistClient(client) {
      const results = new Map(client.clientState.queries.map(({queryHash, state}) => [queryHash, state.data]));
      if (!shallow(results, storedResults)) {
        storedResults = results;
        await persister.persistClient(client);
      }
    },
  };
}

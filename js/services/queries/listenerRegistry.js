import {onSnapshot} from 'firebase/firestore';
import {parseSnapshot} from '../../../functions/domain/snapshots';
import {normalizeError} from '../normalizeError';
import {buildReference} from './buildReference';

/** Keeps one Firestore listener per observed live query, and writes its snapshots into queryClient. */
export function createListenerRegistry(queryClient, {firestore}) {
  const listenersByQueryHash = new Map();

  function startListener(query, {definition, cursors}) {
    const listener = {query, source: {definition, cursors}, latestSnapshot: null};
    const handleSnapshot = snapshot => {
      // Before the server has answered, a snapshot holds only what the SDK has in memory, which is often nothing.
      if (listener.latestSnapshot || !snapshot.metadata.fromCache) {
        listener.latestSnapshot = snapshot;
        query.setData(snapshot.docs?.map(parseSnapshot) ?? parseSnapshot(snapshot));
      }
    };
    // An error ends the listener and usually means revoked access, so the cached data is discarded.
    const handleError = error => query.setState({status: 'error', error: normalizeError(error), data: undefined});

    listenersByQueryHash.set(query.queryHash, listener);
    if (query.state.error) {
      query.setState({status: 'pending', error: null});
    }
    const reference = buildReference(firestore, definition, cursors);
    listener.unsubscribe = onSnapshot(reference, {includeMetadataChanges: true}, handleSnapshot, handleError);
  }

  function stopListener(queryHash) {
    listenersByQueryHash.get(queryHash)?.unsubscribe?.();
    listenersByQueryHash.delete(queryHash);
  }

  queryClient.getQueryCache().subscribe(({type, query, observer}) => {
    if (type === 'observerAdded' && observer.options.source && !listenersByQueryHash.has(query.queryHash)) {
      startListener(query, observer.options.source);
    } else if (type === 'observerRemoved' && query.getObserversCount() === 0) {
      stopListener(query.queryHash);
    }
  });

  return {
    getLatestSnapshot: queryHash => listenersByQueryHash.get(queryHash)?.latestSnapshot,

    restartFailedListeners() {
      const failedListeners = [...listenersByQueryHash.values()].filter(({query}) => query.state.error);
      for (const {query, source} of failedListeners) {
        stopListener(query.queryHash);
        startListener(query, source);
      }
    },
  };
}

import {onSnapshot} from 'firebase/firestore';
import {parseSnapshot} from '../../../functions/domain/snapshots';
import {normalizeError} from '../normalizeError';
import {buildReference} from './buildReference';
import {createQuerySnapshotParser} from './snapshotParser';

const RESTART_DELAY_MS = 5000;

/** Keeps one Firestore listener per observed live query, and writes its snapshots into queryClient. */
export function createListenerRegistry(queryClient, {firestore}) {
  const listenersByQueryHash = new Map();

  function startListener(query, {definition, cursors}) {
    const listener = {query, source: {definition, cursors}, latestSnapshot: null};
    const parseNextSnapshot = definition.documentPath ? parseSnapshot : createQuerySnapshotParser();
    const handleSnapshot = snapshot => {
      const data = parseNextSnapshot(snapshot);
      // Before the server has answered, a snapshot holds only what the SDK has in memory, which is often nothing.
      if (listener.latestSnapshot || !snapshot.metadata.fromCache) {
        listener.latestSnapshot = snapshot;
        query.setData(data);
      }
    };
    // Any error ends the listener. A permanent one usually means revoked access, so it discards the cached data.
    const handleError = cause => {
      const error = normalizeError(cause);
      if (!error.isTransient || query.state.data === undefined) {
        query.setState({status: 'error', error, data: undefined});
      }
      if (error.isTransient) {
        listener.restartTimeoutId = setTimeout(restartListener, RESTART_DELAY_MS, listener);
      }
    };

    listenersByQueryHash.set(query.queryHash, listener);
    if (query.state.error) {
      query.setState({status: 'pending', error: null});
    }
    const reference = buildReference(firestore, definition, cursors);
    listener.unsubscribe = onSnapshot(reference, {includeMetadataChanges: true}, handleSnapshot, handleError);
  }

  function stopListener(queryHash) {
    const listener = listenersByQueryHash.get(queryHash);
    clearTimeout(listener?.restartTimeoutId);
    listener?.unsubscribe?.();
    listenersByQueryHash.delete(queryHash);
  }

  function restartListener({query, source}) {
    stopListener(query.queryHash);
    startListener(query, source);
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
      [...listenersByQueryHash.values()].filter(({query}) => query.state.error).forEach(restartListener);
    },
  };
}

import {useQueries, useQuery} from '@tanstack/react-query';
import {buildLiveQueryOptions} from './liveQueryOptions';
import {useListenerRegistry} from './QueryProvider';

/**
 * Listens to a query definition (see buildReference), or to nothing when it is null.
 * data is undefined until it is known, and null for a document that does not exist.
 */
export function useLiveQuery(definition) {
  const {restartFailedListeners} = useListenerRegistry();
  const {data, error} = useQuery(buildLiveQueryOptions(definition));
  return {data, error, retry: restartFailedListeners};
}

function combineResults(results) {
  const isLoaded = results.every(result => result.data !== undefined);
  return {
    data: isLoaded ? results.map(result => result.data) : undefined,
    error: results.find(result => result.error)?.error ?? null,
  };
}

/** Listens to several definitions. data holds each one's result once all are known. */
export function useLiveQueries(definitions) {
  const {restartFailedListeners} = useListenerRegistry();
  const queries = definitions.map(definition => buildLiveQueryOptions(definition));
  return {...useQueries({queries, combine: combineResults}), retry: restartFailedListeners};
}

import {usePagedQuery} from '../../services/queries/usePagedQuery';
import {useDebouncedValue} from '../../utilities/useDebouncedValue';
import {useLastDefined} from '../../utilities/useLastDefined';

const DEBOUNCE_MS = 250;

/**
 * Pages through getQuery(prefix) once typing pauses, or through nothing when prefix is null. The server filters by
 * one word only, so the caller filters candidates by the whole search text.
 */
export function usePrefixSearch(prefix, getQuery) {
  const queriedPrefix = useDebouncedValue(prefix, DEBOUNCE_MS);
  const pagedQuery = usePagedQuery(queriedPrefix && getQuery(queriedPrefix));
  return {
    // The previous prefix's documents remain candidates while the next query loads, so that the list does not flicker.
    candidates: useLastDefined(pagedQuery.data) ?? [],
    isPending: prefix !== null && (prefix !== queriedPrefix || (pagedQuery.data === undefined && !pagedQuery.error)),
    pagedQuery,
  };
}

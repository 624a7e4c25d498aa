import {hashKey, useQueries, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {buildLiveQueryOptions} from './liveQueryOptions';
import {useListenerRegistry} from './QueryProvider';

/**
 * Listens to definition in pages of definition.limit documents. Loading a page bounds the previous one by its last
 * document instead of by a count, so every page stays live and an insertion leaves no gap between pages.
 */
export function usePagedQuery(definition) {
  const queryClient = useQueryClient();
  const {getLatestSnapshot, restartFailedListeners} = useListenerRegistry();
  const definitionHash = hashKey([definition]);
  const [paging, setPaging] = useState({definitionHash, cursors: []});
  const cursors = paging.definitionHash === definitionHash ? paging.cursors : [];

  const pageOptions = [undefined, ...cursors].map((startCursor, index) =>
    buildLiveQueryOptions(definition, {startCursor, endCursor: cursors[index]}),
  );
  const pages = useQueries({queries: pageOptions});
  const lastPage = pages.at(-1);
  const error = pages.map(page => page.error).find(Boolean) ?? null;
  const hasMore = lastPage.data?.length >= definition?.limit;
  const flattenPages = useShallow(results => results[0].data && results.flatMap(page => page.data ?? []));

  function loadMore() {
    const endCursor = getLatestSnapshot(hashKey(pageOptions.at(-1).queryKey))?.docs.at(-1);
    if (hasMore && endCursor) {
      const boundedPage = buildLiveQueryOptions(definition, {startCursor: cursors.at(-1), endCursor});
      queryClient.setQueryData(boundedPage.queryKey, lastPage.data);
      setPaging({definitionHash, cursors: [...cursors, endCursor]});
    }
  }

  return {
    data: flattenPages(pages),
    error,
    retry: restartFailedListeners,
    hasMore,
    isLoadingMore: pages.length > 1 && lastPage.data === undefined && !error,
    loadMore,
  };
}

/** Reports whether a page of a usePagedQuery result is unrequested, loading or failed. */
export function hasUnloadedPages({hasMore, isLoadingMore, error}) {
  return hasMore || isLoadingMore || Boolean(error);
}

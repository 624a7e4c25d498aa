import {useQueryClient} from '@tanstack/react-query';
import {useMergedCase} from '../outbox/useMergedDocuments';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {getCaseQuery} from './caseQueries';

/** Returns what cachedQuery holds for caseId: the case, null when it does not exist, or undefined when unknown. */
function readCachedCase({queryKey: [definition], state: {data}}, caseId) {
  if (definition?.collectionPath === 'cases') {
    return data?.find(labCase => labCase.id === caseId);
  }
  return definition?.documentPath === getCaseQuery(caseId).documentPath ? data : undefined;
}

function findNewestCachedCase(queryClient, caseId) {
  return queryClient
    .getQueryCache()
    .getAll()
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(cachedQuery => readCachedCase(cachedQuery, caseId))
    .find(labCase => labCase !== undefined);
}

/** Listens to one case. Until the server answers, data is the newest copy that any list has cached. */
export function useCase(caseId) {
  const queryClient = useQueryClient();
  const query = useLiveQuery(getCaseQuery(caseId));
  const serverCase = query.error ? undefined : findNewestCachedCase(queryClient, caseId);
  return {...query, data: useMergedCase(caseId, serverCase)};
}

import {getQueryPrefix, matchesSearch} from '../../functions/domain/search';
import {useAccount} from '../account/AccountProvider';
import {useMergedPatients} from '../outbox/useMergedDocuments';
import {usePagedQuery} from '../services/queries/usePagedQuery';
import {usePrefixSearch} from '../ui/search/usePrefixSearch';
import {removeDuplicateDocuments} from '../utilities/removeDuplicateDocuments';
import {getPatientSearchQuery, getRecentPatientsQuery} from './patientQueries';

function selectMatches(patients, searchText) {
  return patients
    .filter(({fullName, reference}) => matchesSearch([fullName, reference].join(' '), searchText))
    .sort((first, second) => second.lastActivityAt - first.lastActivityAt);
}

/**
 * Lists the patients that match searchText, or the recent ones when it has no word, most recently active first.
 * Cached and queued patients match at once, offline too; the server's matches follow.
 */
export function usePatientSearch(searchText) {
  const {orgId} = useAccount();
  const prefix = getQueryPrefix(searchText);
  const isSearching = prefix !== null;
  const recentQuery = usePagedQuery(getRecentPatientsQuery(orgId));
  const search = usePrefixSearch(prefix, queriedPrefix => getPatientSearchQuery(orgId, queriedPrefix));
  const patients = useMergedPatients(
    isSearching ? removeDuplicateDocuments([...(recentQuery.data ?? []), ...search.candidates]) : recentQuery.data,
  );
  const pagedQuery = isSearching ? search.pagedQuery : recentQuery;
  return {
    data: patients && selectMatches(patients, searchText),
    error: pagedQuery.error,
    retry: pagedQuery.retry,
    isSearching,
    isPending: search.isPending,
    pagedQuery,
  };
}

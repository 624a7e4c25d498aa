import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useAccount} from '../account/AccountProvider';
import {useIsOnline} from '../services/ConnectivityProvider';
import {fetchCount} from '../services/queries/fetchQuery';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {usePagedQuery} from '../services/queries/usePagedQuery';
import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {removeDuplicateDocuments} from '../utilities/removeDuplicateDocuments';
import {getClosedCasesQuery, getUnreadClosedCasesQuery} from './homeQueries';

// Firestore bills a count at one read per 1,000 matches, so an unlimited count would grow with history.
const COUNT_LIMIT = 1000;

function useTotalCount(definition, {data: cases, hasMore, isLoadingMore}) {
  const {firebase} = useServices();
  const isOnline = useIsOnline();
  const {data: serverCount} = useQuery({
    // A closed case never reopens, so the count changes only when the newest case does.
    queryKey: ['closedCaseCount', definition, cases?.[0]?.id],
    queryFn: () => fetchCount(firebase, {...definition, limit: COUNT_LIMIT}),
    enabled: hasMore && isOnline,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  if (!hasMore && !isLoadingMore) {
    return cases?.length;
  }
  return serverCount === COUNT_LIMIT ? `${COUNT_LIMIT - 1}+` : serverCount;
}

/** Returns the CaseList section of a closed status: the cases with unread messages, and then the newest. */
export function useClosedSection(status) {
  const account = useAccount();
  const strings = useStrings();
  const definition = getClosedCasesQuery(account, status);
  const pagedQuery = usePagedQuery(definition);
  const count = useTotalCount(definition, pagedQuery);
  const {data: unreadCases = []} = useLiveQuery(getUnreadClosedCasesQuery(account));
  const cases = [...unreadCases.filter(labCase => labCase.status === status), ...(pagedQuery.data ?? [])];
  return {id: status, title: strings.home.sections[status], count, cases: removeDuplicateDocuments(cases), pagedQuery};
}

import {useMemo} from 'react';
import {useAccount} from '../account/AccountProvider';
import {getOrganizationQuery} from '../account/accountQueries';
import {useLiveQueries, useLiveQuery} from '../services/queries/useLiveQuery';
import {useLastDefined} from '../utilities/useLastDefined';
import {getLabLinksQuery} from './labQueries';

function compareByRecentUse(first, second) {
  return (second.lastSentAt ?? 0) - (first.lastSentAt ?? 0) || second.createdAt - first.createdAt;
}

/** Listens to the practice's labs, most recently used first. A deleted lab keeps its labLink, and is left out. */
export function useConnectedLabs() {
  const labLinksQuery = useLiveQuery(getLabLinksQuery(useAccount().orgId));
  const labLinks = [...(labLinksQuery.data ?? [])].sort(compareByRecentUse);
  const labsQuery = useLiveQueries(labLinks.map(({labId}) => getOrganizationQuery(labId)));
  // The known labs stay listed while a newly connected one loads.
  const labs = useLastDefined(labLinksQuery.data && labsQuery.data);
  const error = labLinksQuery.error ?? labsQuery.error;
  const data = useMemo(() => (error ? undefined : labs?.filter(lab => !lab.deletedAt)), [labs, error]);
  return {data, error, retry: labsQuery.retry};
}

import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {getOpenCasesQuery} from '../../cases/caseQueries';
import {buildLiveQueryOptions} from '../../services/queries/liveQueryOptions';

/** Returns the item name of each line of the open cases at labId. It is read once, so that no tile moves mid-press. */
export function useOrderedItemNames(labId) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const [itemNames] = useState(() => {
    const openCases = queryClient.getQueryData(buildLiveQueryOptions(getOpenCasesQuery(account)).queryKey) ?? [];
    return openCases
      .filter(labCase => labCase.labId === labId && labCase.status !== 'draft')
      .flatMap(labCase => labCase.lineSummaries.map(line => line.itemName));
  });
  return itemNames;
}

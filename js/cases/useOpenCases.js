import {useAccount} from '../account/AccountProvider';
import {useMergedCases} from '../outbox/useMergedDocuments';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {getOpenCasesQuery} from './caseQueries';

/** Listens to the member's open cases, in no particular order. A dentist's include drafts and queued sends. */
export function useOpenCases() {
  const query = useLiveQuery(getOpenCasesQuery(useAccount()));
  return {...query, data: useMergedCases(query.data)};
}

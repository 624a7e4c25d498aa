import {useState} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {useLiveQuery} from '../../services/queries/useLiveQuery';
import {useClockValue} from '../../utilities/useClockValue';
import {getUnusedInviteCodesQuery} from '../employeeQueries';

/** Listens to the lab's redeemable invite codes, newest first. */
export function useInviteCodes() {
  const [mountedAt] = useState(Date.now);
  const query = useLiveQuery(getUnusedInviteCodesQuery(useAccount().orgId, mountedAt));
  // The query's bound is fixed, so the codes that have expired since mountedAt are still at the end of its result.
  const unexpiredCount = useClockValue(now => query.data?.filter(({expiresAt}) => expiresAt > now).length);
  return {...query, data: query.data?.slice(0, unexpiredCount)};
}

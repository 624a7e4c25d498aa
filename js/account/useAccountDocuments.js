import {useQuery} from '@tanstack/react-query';
import {combineQueries} from '../services/queries/combineQueries';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useServices} from '../services/ServicesProvider';
import {getOrganizationQuery, getSubscriptionQuery, getUserQuery} from './accountQueries';
import {refreshClaims, reloadLogin} from './authentication';
import {useIsDeletingAccount} from './session/SessionProvider';

const CLAIMS_POLL_INTERVAL_MS = 5000;

function getMembership(identity, user) {
  if (user === undefined || (identity.orgId && identity.orgId === user?.orgId)) {
    return 'member';
  }
  return user && identity.role === 'employee' ? 'removed' : 'unregistered';
}

/**
 * Refreshes the login while its orgId claim differs from the users document: after a removal, or after joining a lab
 * or deleting the account on another device. It polls, because the server does not change the two atomically.
 */
function useClaimsRefresh(identity, user) {
  const services = useServices();
  const isDeletingAccount = useIsDeletingAccount();
  useQuery({
    queryKey: ['claims', user?.orgId],
    queryFn: () => reloadLogin(services).then(() => refreshClaims(services)),
    enabled: !isDeletingAccount && user !== undefined && (user?.orgId ?? null) !== identity.orgId,
    refetchInterval: CLAIMS_POLL_INTERVAL_MS,
  });
}

/** Listens to the documents of identity. membership is 'member', 'unregistered' or 'removed'. */
export function useAccountDocuments(identity) {
  const {userId, role, orgId} = identity;
  const user = useLiveQuery(getUserQuery(userId));
  const organization = useLiveQuery(orgId && getOrganizationQuery(orgId));
  const ownerId = role === 'employee' ? organization.data?.ownerId : orgId && userId;
  const subscription = useLiveQuery(ownerId ? getSubscriptionQuery(ownerId) : null);

  useClaimsRefresh(identity, user.data);

  return {
    membership: getMembership(identity, user.data),
    language: user.data?.language,
    documentsQuery: combineQueries({user, organization, subscription}),
  };
}

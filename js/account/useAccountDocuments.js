import {useQuery} from '@tanstack/react-query';
import {combineQueries} from '../services/queries/combineQueries';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useServices} from '../services/ServicesProvider';
import {getOrganizationQuery, getSubscriptionQuery, getUserQuery} from './accountQueries';
import {refreshClaims} from './authentication';

function getMembership(identity, user) {
  if (user?.orgId === null) {
    return 'removed';
  }
  return user === undefined || user?.orgId === identity.orgId ? 'member' : 'unregistered';
}

/** Refreshes the token when the server has changed the user's organization since the token was issued. */
function useClaimsRefresh(identity, user) {
  const services = useServices();
  useQuery({
    queryKey: ['claims', user?.orgId],
    queryFn: () => refreshClaims(services),
    enabled: Boolean(user) && user.orgId !== identity.orgId,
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

import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {OWNER_ROLES} from '../../functions/domain/roles';
import {useServices} from '../services/ServicesProvider';
import {subscribeToForeground} from '../utilities/appStateEvents';

/**
 * Calls current() when the app returns to the foreground, where a store adapter can report a renewal made meanwhile.
 * Any change arrives through the subscription document's listener, so the result and a failure are both ignored.
 */
export function useSubscriptionRecheck(role) {
  const queryClient = useQueryClient();
  const {subscriptionService} = useServices();

  useEffect(
    () =>
      subscribeToForeground(() => {
        if (OWNER_ROLES.includes(role)) {
          queryClient.prefetchQuery({queryKey: ['currentSubscription'], queryFn: () => subscriptionService.current()});
        }
      }),
    [queryClient, subscriptionService, role],
  );
}

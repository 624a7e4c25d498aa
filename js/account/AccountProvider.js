import {createContext, useContext, useMemo} from 'react';
import {getSide} from '../../functions/domain/roles';
import {getSubscriptionState} from '../../functions/domain/subscription';
import {resolveTimeZone} from '../utilities/resolveTimeZone';
import {useClockValue} from '../utilities/useClockValue';

const AccountContext = createContext(null);

export function AccountProvider({user, organization, subscription, children}) {
  const subscriptionState = useClockValue(now => getSubscriptionState(subscription, now));
  const account = useMemo(
    () => ({
      userId: user.id,
      orgId: organization.id,
      role: user.role,
      side: getSide(user.role),
      user,
      organization,
      timeZone: resolveTimeZone(organization.timeZone),
      subscription,
      subscriptionState,
      isReadOnly: subscriptionState !== 'active',
    }),
    [user, organization, subscription, subscriptionState],
  );
  return <AccountContext value={account}>{children}</AccountContext>;
}

/** Returns the signed-in member. An employee's subscription is the lab owner's. */
export function useAccount() {
  return useContext(AccountContext);
}

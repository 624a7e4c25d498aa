import {useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {signOut} from '../account/authentication';
import {OutboxProvider} from '../outbox/OutboxProvider';
import {useServices} from '../services/ServicesProvider';
import {ReadOnlyAccessContext} from '../subscription/ReadOnlyAccessContext';
import {useSubscriptionRecheck} from '../subscription/useSubscriptionRecheck';
import {ToothNotationProvider} from '../teeth/ToothNotationProvider';
import {GateNavigator} from './GateNavigator';
import {MainNavigator} from './MainNavigator';
import {LOCKED_ROUTES} from './routes';

export function SubscriptionGate() {
  const account = useAccount();
  const services = useServices();
  useSubscriptionRecheck(account.role);
  // Once unlocked, a lapse makes the open screen read-only instead of replacing it with the Paywall.
  const [isUnlocked, setIsUnlocked] = useState(account.role === 'employee');
  if (!isUnlocked && !account.isReadOnly) {
    setIsUnlocked(true);
  }

  return (
    <ToothNotationProvider preferredNotation={account.user.toothNotation}>
      <OutboxProvider user={account.user} isPaused={account.isReadOnly} onSignOut={() => signOut(services)}>
        {isUnlocked ? (
          <MainNavigator />
        ) : (
          <ReadOnlyAccessContext value={() => setIsUnlocked(true)}>
            <GateNavigator routes={LOCKED_ROUTES} />
          </ReadOnlyAccessContext>
        )}
      </OutboxProvider>
    </ToothNotationProvider>
  );
}

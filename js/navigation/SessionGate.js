import {signedOutRoutes} from '../account/accountRoutes';
import {useConfirmedOrgId, useIdentity} from '../account/session/SessionProvider';
import {useSharedFileCleanup} from '../account/session/useSharedFileCleanup';
import {QueryProvider} from '../services/queries/QueryProvider';
import {SplashScreen} from '../ui/screen/SplashScreen';
import {GateNavigator} from './GateNavigator';
import {PendingLinkContext, usePendingLinkPath} from './pendingLink';
import {SignedInApp} from './SignedInApp';

export function SessionGate() {
  const identity = useIdentity();
  const pendingLinkPath = usePendingLinkPath(useConfirmedOrgId());
  useSharedFileCleanup(identity);
  if (identity === undefined) {
    return <SplashScreen />;
  }
  // Signing out, or leaving a lab, changes the scope and so deletes the cached data.
  const scopeId = identity ? `${identity.userId}:${identity.orgId}` : 'signed-out';
  return (
    <QueryProvider key={scopeId} scopeId={scopeId}>
      <PendingLinkContext value={pendingLinkPath}>
        {identity ? <SignedInApp identity={identity} /> : <GateNavigator routes={signedOutRoutes} />}
      </PendingLinkContext>
    </QueryProvider>
  );
}

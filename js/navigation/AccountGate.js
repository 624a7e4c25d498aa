import {useIsRestoring} from '@tanstack/react-query';
import {AccountLoadingScreen} from '../account/AccountLoadingScreen';
import {AccountProvider} from '../account/AccountProvider';
import {removedEmployeeRoutes, unregisteredRoutes} from '../account/accountRoutes';
import {useIsDeletingAccount} from '../account/session/SessionProvider';
import {useAccountDocuments} from '../account/useAccountDocuments';
import {LocalizationProvider} from '../strings/LocalizationProvider';
import {SplashScreen} from '../ui/screen/SplashScreen';
import {GateNavigator} from './GateNavigator';
import {SubscriptionGate} from './SubscriptionGate';

const ROUTES_BY_MEMBERSHIP = {unregistered: unregisteredRoutes, removed: removedEmployeeRoutes};

function AccountScreens({membership, documentsQuery}) {
  if (membership !== 'member') {
    return <GateNavigator key={membership} routes={ROUTES_BY_MEMBERSHIP[membership]} />;
  }
  if (!documentsQuery.data) {
    return <AccountLoadingScreen documentsQuery={documentsQuery} />;
  }
  return (
    <AccountProvider {...documentsQuery.data}>
      <SubscriptionGate />
    </AccountProvider>
  );
}

export function AccountGate({identity}) {
  const isRestoringCache = useIsRestoring();
  const isDeletingAccount = useIsDeletingAccount();
  const {membership, language, documentsQuery} = useAccountDocuments(identity);
  const hasAccess = membership === 'member' && Boolean(documentsQuery.data);
  if (isRestoringCache || (isDeletingAccount && !hasAccess)) {
    return <SplashScreen />;
  }
  return (
    <LocalizationProvider language={language}>
      <AccountScreens membership={membership} documentsQuery={documentsQuery} />
    </LocalizationProvider>
  );
}

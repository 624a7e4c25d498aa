import {useMemo} from 'react';
import {ROLES} from '../../functions/domain/roles';
import {useAccount} from '../account/AccountProvider';
import {NotificationBanner} from '../notifications/NotificationBanner';
import {PrescriptionPrefetch} from '../prescription/PrescriptionPrefetch';
import {useCanViewReports} from '../reports/useCanViewReports';
import {useIsOnline} from '../services/ConnectivityProvider';
import {TABS_ROUTE_NAME} from '../ui/screen/openTab';
import {SplashScreen} from '../ui/screen/SplashScreen';
import {buildMainLinking, getStackRoutes, getTabRoutes} from './linking';
import {NavigationRoot} from './NavigationRoot';
import {renderScreenBoundary} from './renderScreenBoundary';
import {MAIN_ROUTES} from './routes';
import {useStackScreenOptions} from './screenOptions';
import {SplitStack} from './SplitStack';
import {TabNavigator} from './TabNavigator';

/** Identifies a screen by its path parameters, so that another case opens a new screen with its own state. */
function getScreenId(path, params) {
  return path.replace(/:(\w+)/g, (placeholder, parameterName) => params?.[parameterName]);
}

export function MainNavigator() {
  const {role} = useAccount();
  const isOnline = useIsOnline();
  const canViewReports = useCanViewReports();
  const screenOptions = useStackScreenOptions();
  const routes = useMemo(
    () => MAIN_ROUTES.filter(({name, roles = ROLES}) => (name === 'Reports' ? canViewReports : roles.includes(role))),
    [role, canViewReports],
  );
  const linking = useMemo(() => buildMainLinking(routes), [routes]);

  // The initial link is resolved once, against the routes that exist at that time.
  if (canViewReports === undefined && isOnline) {
    return <SplashScreen />;
  }
  return (
    <NavigationRoot routes={routes} linking={linking}>
      <SplitStack.Navigator routes={routes} screenOptions={screenOptions} screenLayout={renderScreenBoundary}>
        <SplitStack.Screen name={TABS_ROUTE_NAME}>
          {() => <TabNavigator routes={getTabRoutes(routes)} />}
        </SplitStack.Screen>
        {getStackRoutes(routes).map(({name, path, component}) => (
          <SplitStack.Screen
            key={name}
            name={name}
            component={component}
            getId={({params}) => getScreenId(path, params)}
          />
        ))}
      </SplitStack.Navigator>
      <NotificationBanner />
      {role === 'dentist' && <PrescriptionPrefetch />}
    </NavigationRoot>
  );
}

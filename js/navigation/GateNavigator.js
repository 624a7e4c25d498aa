import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {OfflineNotice} from '../account/OfflineNotice';
import {ScreenBannerContext} from '../ui/screen/Screen';
import {buildGateLinking} from './linking';
import {NavigationRoot} from './NavigationRoot';
import {renderScreenBoundary} from './renderScreenBoundary';
import {useStackScreenOptions} from './screenOptions';

const Stack = createStackNavigator();

/** A plain stack for the screens that stand before the app, such as Sign in and the Paywall. */
export function GateNavigator({routes}) {
  const screenOptions = useStackScreenOptions();
  const linking = useMemo(() => buildGateLinking(routes), [routes]);
  return (
    <NavigationRoot routes={routes} linking={linking}>
      <ScreenBannerContext value={<OfflineNotice />}>
        <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenBoundary}>
          {routes.map(({name, component}) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </ScreenBannerContext>
    </NavigationRoot>
  );
}

import {DefaultTheme, findFocusedRoute, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTheme} from 'react-native-paper';
import {useStrings} from '../strings/LocalizationProvider';
import {joinDetails} from '../utilities/joinDetails';
import {usePendingLinkState} from './pendingLink';

export function NavigationRoot({routes, linking, children}) {
  const {dark, colors} = useTheme();
  const strings = useStrings();
  const initialState = usePendingLinkState(linking);
  // The route that the title formatter receives is stale after a reset, which is how Back works after a reload.
  const [focusedRouteName, setFocusedRouteName] = useState();
  const theme = useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.background}}),
    [dark, colors],
  );

  function formatPageTitle(options, initialRoute) {
    const routeName = focusedRouteName ?? initialRoute?.name;
    const title = routes.find(route => route.name === routeName)?.getTitle(strings);
    return joinDetails(title, strings.common.appName);
  }

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      onStateChange={state => setFocusedRouteName(findFocusedRoute(state)?.name)}
      documentTitle={{formatter: formatPageTitle}}>
      {children}
    </NavigationContainer>
  );
}

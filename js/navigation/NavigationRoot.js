import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';
import {useStrings} from '../strings/LocalizationProvider';
import {joinDetails} from '../utilities/joinDetails';
import {usePendingLinkState} from './pendingLink';

export function NavigationRoot({routes, linking, children}) {
  const {dark, colors} = useTheme();
  const strings = useStrings();
  const initialState = usePendingLinkState(linking);
  const theme = useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.background}}),
    [dark, colors],
  );

  function formatPageTitle(options, focusedRoute) {
    const title = routes.find(route => route.name === focusedRoute?.name)?.getTitle(strings);
    return joinDetails(title, strings.common.appName);
  }

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{formatter: formatPageTitle}}>
      {children}
    </NavigationContainer>
  );
}

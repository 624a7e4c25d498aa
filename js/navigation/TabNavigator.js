import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute, useRoute} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {renderScreenBoundary} from './screenOptions';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator({routes}) {
  // The navigator remounts when it moves to or from the list pane, and must come back on the same tab.
  const [initialRouteName] = useState(getFocusedRouteNameFromRoute(useRoute()));
  const hasTabBar = !useIsWideLayout();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset, so the screens above it must not pad for it.
  const screenInsets = useMemo(() => (hasTabBar ? {...insets, bottom: 0} : insets), [hasTabBar, insets]);
  const renderTabBar = ({state, navigation}) =>
    hasTabBar && (
      <TabBar
        routes={routes}
        selectedName={state.routes[state.index].name}
        bottomInset={insets.bottom}
        onSelect={navigation.navigate}
      />
    );

  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Tab.Navigator
        initialRouteName={routes.find(({name}) => name === initialRouteName)?.name}
        backBehavior="fullHistory"
        screenOptions={{headerShown: false}}
        screenLayout={renderScreenBoundary}
        tabBar={renderTabBar}>
        {routes.map(({name, component}) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </SafeAreaInsetsContext>
  );
}

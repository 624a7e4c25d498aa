import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigationState} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Layer} from '../../src/components/Layer';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {renderScreenBoundary} from './renderScreenBoundary';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

function TabLayer({routeKey, children}) {
  // useIsFocused would be false for the selected tab too, while a screen is open beside it.
  const isSelected = useNavigationState(state => state.routes[state.index].key === routeKey);
  return (
    <Layer isInactive={!isSelected} style={styles.layer}>
      {children}
    </Layer>
  );
}

function renderTabLayout(layoutProps) {
  return <TabLayer routeKey={layoutProps.route.key}>{renderScreenBoundary(layoutProps)}</TabLayer>;
}

export function TabNavigator({routes}) {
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
        backBehavior="fullHistory"
        screenOptions={{headerShown: false}}
        screenLayout={renderTabLayout}
        tabBar={renderTabBar}>
        {routes.map(({name, component}) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({layer: {flex: 1}});

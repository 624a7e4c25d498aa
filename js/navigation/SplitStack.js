import {
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  useLocale,
  useNavigationBuilder,
} from '@react-navigation/native';
import {StackView} from '@react-navigation/stack';
import {View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {EmptyState} from '../ui/EmptyState';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {ScreenBannerContext} from '../ui/screen/Screen';
import {TABS_ROUTE_NAME} from './linking';
import {ScreenBanners} from './ScreenBanners';
import {SideMenu} from './SideMenu';
import {createSplitStackRouter} from './splitStackRouter';

const BANNERS = <ScreenBanners />;

function getPaneLayout(state, routes) {
  const findRoute = name => routes.find(route => route.name === name);
  const tabRoute = findRoute(getFocusedRouteNameFromRoute(state.routes[0])) ?? routes[0];
  const detailRoutes = state.routes.slice(1).map(({name}) => findRoute(name));
  return {
    tabRoute,
    menuRoute: detailRoutes.find(route => route.icon) ?? tabRoute,
    hasListPane: !detailRoutes.some(route => route.isFullWidth),
    hasDetailPane: detailRoutes.length > 0 || Boolean(tabRoute.getPlaceholder),
  };
}

/**
 * A stack whose first screen holds the tabs. In the wide layout, that screen moves to a list pane beside the stack.
 * The stack itself stays mounted, so rotating a tablet keeps the input of an open form.
 */
function SplitStackNavigator({routes, ...builderOptions}) {
  const styles = useStyles();
  const strings = useStrings();
  const isWideLayout = useIsWideLayout();
  const {direction} = useLocale();
  const {state, describe, descriptors, navigation, render} = useNavigationBuilder(
    createSplitStackRouter,
    builderOptions,
  );
  const {tabRoute, menuRoute, hasListPane, hasDetailPane} = getPaneLayout(state, routes);
  const tabsKey = state.routes[0].key;

  const renderPlaceholder = () =>
    tabRoute.getPlaceholder && <EmptyState icon={tabRoute.icon} tone="neutral" {...tabRoute.getPlaceholder(strings)} />;
  const stackDescriptors = isWideLayout
    ? {...descriptors, [tabsKey]: {...descriptors[tabsKey], render: renderPlaceholder}}
    : descriptors;

  function openMenuRoute({name, parentTab}) {
    if (parentTab) {
      descriptors[tabsKey].navigation.navigate(name);
    } else {
      navigation.popTo(TABS_ROUTE_NAME, {screen: name});
    }
  }

  return render(
    <View style={styles.panes}>
      {isWideLayout && (
        <>
          <SideMenu routes={routes.filter(route => route.icon)} selectedRoute={menuRoute} onSelect={openMenuRoute} />
          <View style={[hasDetailPane ? styles.listPane : styles.mainPane, !hasListPane && styles.hidden]}>
            <ScreenBannerContext value={BANNERS}>
              <DetailParamsContext value={state.routes[1]?.params}>{descriptors[tabsKey].render()}</DetailParamsContext>
            </ScreenBannerContext>
          </View>
        </>
      )}
      <View style={[styles.mainPane, isWideLayout && !hasDetailPane && styles.hidden]}>
        <ScreenBannerContext value={isWideLayout && hasListPane ? null : BANNERS}>
          <StackView
            direction={direction}
            state={state}
            describe={describe}
            descriptors={stackDescriptors}
            navigation={navigation}
          />
        </ScreenBannerContext>
      </View>
    </View>,
  );
}

export const SplitStack = createNavigatorFactory(SplitStackNavigator)();

const useStyles = createUseStyles(({colors}) => ({
  panes: {flex: 1, flexDirection: 'row', backgroundColor: colors.background},
  listPane: {width: '30%', minWidth: 340, maxWidth: 440, borderRightWidth: 1, borderRightColor: colors.outlineVariant},
  mainPane: {flex: 1},
  hidden: {display: 'none'},
}));

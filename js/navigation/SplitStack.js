import {
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  useLocale,
  useNavigationBuilder,
} from '@react-navigation/native';
import {StackView} from '@react-navigation/stack';
import {StyleSheet, View} from 'react-native';
import {Layer} from '../../src/components/Layer';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {useIsWideLayout} from '../theme/useIsWideLayout';
import {DetailParamsContext} from '../ui/screen/DetailParamsContext';
import {openTab} from '../ui/screen/openTab';
import {ScreenBannerContext} from '../ui/screen/Screen';
import {DetailPlaceholder} from './DetailPlaceholder';
import {ScreenBanners} from './ScreenBanners';
import {SideMenu} from './SideMenu';
import {createSplitStackRouter} from './splitStackRouter';

const BANNERS = <ScreenBanners />;
const TRANSPARENT_CARD_OPTIONS = {cardStyle: {backgroundColor: 'transparent'}, cardOverlayEnabled: false};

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
 * A stack whose first screen holds the tabs. The tabs render in a pane of their own, and their card in the stack is
 * transparent. The stack lies over that pane in the narrow layout and beside it in the wide one. No screen changes its
 * parent, so rotating a tablet keeps the selected tab, scroll positions and the input of every form.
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
  const tabsDescriptor = descriptors[tabsKey];
  const hasPushedScreen = state.index > 0;
  const listPaneStyle = [hasDetailPane ? styles.listPane : styles.mainPane, !hasListPane && styles.hidden];
  const detailPaneStyle = [styles.mainPane, !hasDetailPane && styles.hidden];

  const placeholder = isWideLayout && tabRoute.getPlaceholder?.(strings);
  const placeholderDescriptor = {
    ...tabsDescriptor,
    options: {...tabsDescriptor.options, ...TRANSPARENT_CARD_OPTIONS},
    render: () => placeholder && <DetailPlaceholder icon={tabRoute.icon} {...placeholder} />,
  };

  function openMenuRoute({name, parentTab}) {
    if (parentTab) {
      tabsDescriptor.navigation.navigate(name);
    } else {
      openTab(navigation, name);
    }
  }

  return render(
    <View style={styles.panes}>
      {isWideLayout && (
        <SideMenu routes={routes.filter(route => route.icon)} selectedRoute={menuRoute} onSelect={openMenuRoute} />
      )}
      <Layer isInactive={!isWideLayout && hasPushedScreen} style={isWideLayout ? listPaneStyle : styles.mainPane}>
        <ScreenBannerContext value={BANNERS}>
          <DetailParamsContext value={isWideLayout ? state.routes[1]?.params : undefined}>
            {tabsDescriptor.render()}
          </DetailParamsContext>
        </ScreenBannerContext>
      </Layer>
      <Layer
        isInactive={!isWideLayout && !hasPushedScreen}
        style={isWideLayout ? detailPaneStyle : StyleSheet.absoluteFill}>
        <ScreenBannerContext value={isWideLayout && hasListPane ? null : BANNERS}>
          <StackView
            direction={direction}
            state={state}
            describe={describe}
            descriptors={{...descriptors, [tabsKey]: placeholderDescriptor}}
            navigation={navigation}
          />
        </ScreenBannerContext>
      </Layer>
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

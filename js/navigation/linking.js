import {getStateFromPath} from '@react-navigation/native';
import {TABS_ROUTE_NAME} from '../ui/screen/openTab';

const LINK_PREFIXES = ['cuspline://'];

function getPathsByName(routes) {
  return Object.fromEntries(routes.map(route => [route.name, route.path]));
}

export function getTabRoutes(routes) {
  return routes.filter(route => !route.parentTab);
}

export function getStackRoutes(routes) {
  return routes.filter(route => route.parentTab);
}

/** The first route matches every other address and leaves it unchanged, so that a link survives sign-in. */
export function buildGateLinking([firstRoute, ...otherRoutes]) {
  return {
    prefixes: LINK_PREFIXES,
    config: {
      initialRouteName: firstRoute.name,
      screens: {[firstRoute.name]: {path: '', alias: ['*']}, ...getPathsByName(otherRoutes)},
    },
  };
}

/** Selects the linked screen's parentTab beneath it, so that Back and the list pane show where it belongs. */
function selectParentTab(state, routes) {
  const linkedRoute = state?.routes[1];
  if (!linkedRoute) {
    return state;
  }
  const {parentTab} = routes.find(route => route.name === linkedRoute.name);
  return {...state, routes: [{name: TABS_ROUTE_NAME, state: {routes: [{name: parentTab}]}}, linkedRoute]};
}

export function buildMainLinking(routes) {
  return {
    prefixes: LINK_PREFIXES,
    config: {
      initialRouteName: TABS_ROUTE_NAME,
      screens: {
        [TABS_ROUTE_NAME]: {screens: getPathsByName(getTabRoutes(routes))},
        ...getPathsByName(getStackRoutes(routes)),
      },
    },
    getStateFromPath: (path, config) => selectParentTab(getStateFromPath(path, config), routes),
  };
}

import {StackRouter} from '@react-navigation/native';

/** A stack router in which opening a screen from the list pane replaces the detail pane's screens. */
export function createSplitStackRouter(options) {
  const stackRouter = StackRouter(options);
  return {
    ...stackRouter,
    getStateForAction(state, action, config) {
      const [tabsRoute, ...detailRoutes] = state.routes;
      const isFromListPane =
        action.type === 'NAVIGATE' && action.source && !detailRoutes.some(route => route.key === action.source);
      const baseState = isFromListPane ? {...state, index: 0, routes: [tabsRoute]} : state;
      return stackRouter.getStateForAction(baseState, action, config);
    },
  };
}

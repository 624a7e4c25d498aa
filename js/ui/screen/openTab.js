export const TABS_ROUTE_NAME = 'Tabs';

/** Closes the pushed screens and selects the tab tabName. */
export function openTab(navigation, tabName) {
  // As one state change, this would overwrite the previous tab's entry in the browser's history instead of adding one.
  navigation.popTo(TABS_ROUTE_NAME);
  setTimeout(() => navigation.popTo(TABS_ROUTE_NAME, {screen: tabName}));
}

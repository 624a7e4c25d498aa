import {useIsWideLayout} from './useIsWideLayout';

/** In the wide layout, a StackHeader is as tall as the TabHeader beside it, so that both panes' content aligns. */
export function useStackHeaderHeight() {
  return useIsWideLayout() ? 78 : 60;
}

export const RADII = {field: 12, card: 16, sheet: 24, full: 999};
export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_ACTION_CLEARANCE = 88;

/** From this window width, the side menu replaces the tab bar, and a list and its detail are side by side. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const MAX_CONTENT_WIDTH = 800;

/** Up to this window width divided by the font scale, tiles take one column and collapsible buttons show only an icon. */
export const COMPACT_LAYOUT_MAX_WIDTH = 350;
/** Up to this window height divided by the font scale, illustrations shrink to keep the main action in view. */
export const SHORT_WINDOW_MAX_HEIGHT = 660;

export const SHADOWS = {
  card: '0 1px 1px rgba(16, 38, 43, 0.07)',
  floating: '0 6px 18px rgba(16, 38, 43, 0.22)',
};

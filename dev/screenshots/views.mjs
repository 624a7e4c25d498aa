import {VIEWPORTS} from '../../test/web/support/viewports.js';

const SMALL_VIEWPORT = {width: 320, height: 568};

export const VIEWS = {
  'phone-light': {viewport: VIEWPORTS.narrow, colorScheme: 'light'},
  'phone-dark': {viewport: VIEWPORTS.narrow, colorScheme: 'dark'},
  'small-dark': {viewport: SMALL_VIEWPORT, colorScheme: 'dark'},
  'small-light': {viewport: SMALL_VIEWPORT, colorScheme: 'light'},
  wide: {viewport: VIEWPORTS.wide, colorScheme: 'light'},
};

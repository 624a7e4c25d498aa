import latinExtendedFontUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latinFontUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {AppRegistry} from 'react-native';
import appConfig from '../app.json';
import {registerApp} from '../js/App';
import {enableSpaceKeyActivation} from './spaceKeyActivation';

// The browser downloads the extended file only when a text has a character in this range.
const LATIN_EXTENDED_RANGE = 'U+0100-02FF, U+1E00-1EFF, U+20A0-20C0';

function registerFont(family, url, descriptors) {
  document.fonts.add(new FontFace(family, `url(${url})`, descriptors));
}

export function startWebApp(services) {
  const textFont = {weight: '400 700', display: 'swap'};
  registerFont('Inter', latinExtendedFontUrl, {...textFont, unicodeRange: LATIN_EXTENDED_RANGE});
  registerFont('Inter', latinFontUrl, textFont);
  registerFont('MaterialDesignIcons', iconFontUrl, {display: 'block'});

  enableSpaceKeyActivation();
  registerApp(services);
  return AppRegistry.runApplication(appConfig.name, {rootTag: document.getElementById('root')});
}

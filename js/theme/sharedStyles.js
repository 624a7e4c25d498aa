import memoize from 'lodash.memoize';
import {StyleSheet} from 'react-native';

// An inline style is processed again at every render, whereas a shared one is recognized by its identity.

function createStyle(style) {
  return StyleSheet.create({style}).style;
}

export const getColorStyle = memoize(color => createStyle({color}));

// On the web, the gap shorthand could override a rowGap or columnGap in a later style.
export const getGapStyle = memoize(gap => createStyle({rowGap: gap, columnGap: gap}));

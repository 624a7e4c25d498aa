import {Platform} from 'react-native';

// With a named family, even 'sans-serif', Android draws every weight below 700 as regular.
export const FONT_FAMILY = Platform.select({ios: 'System'});

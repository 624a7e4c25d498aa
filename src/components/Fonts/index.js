import {Platform} from 'react-native';

export const FONT_FAMILY = Platform.select({ios: 'System', android: 'sans-serif'});

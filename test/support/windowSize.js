import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

export const TABLET_PORTRAIT = {width: 820, height: 1180};
export const TABLET_LANDSCAPE = {width: 1180, height: 820};

export function setWindowSize(size) {
  return act(async () => Dimensions.set({window: {...Dimensions.get('window'), ...size}}));
}

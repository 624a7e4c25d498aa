import {useWindowDimensions} from 'react-native';
import {SHORT_WINDOW_MAX_HEIGHT} from './metrics';

export function useIsShortWindow() {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale <= SHORT_WINDOW_MAX_HEIGHT;
}

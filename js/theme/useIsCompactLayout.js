import {useWindowDimensions} from 'react-native';
import {COMPACT_LAYOUT_MAX_WIDTH} from './metrics';

export function useIsCompactLayout() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale <= COMPACT_LAYOUT_MAX_WIDTH;
}

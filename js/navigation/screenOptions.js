import {Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useIsWideLayout} from '../theme/useIsWideLayout';

export function useStackScreenOptions() {
  const isWideLayout = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // In any other mode, a card on the web grows with its content and scrolls the document.
    headerMode: 'float',
    // By default, a stack without animation also loses the iOS back gesture.
    gestureEnabled: Platform.OS === 'ios',
    ...((isWideLayout || isMotionReduced) && {animation: 'none'}),
  };
}

import {useEffect} from 'react';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

const DURATION_MS = 200;

/** Returns the style of an Animated.View that slides vertically from initialOffset when it mounts. */
export function useSlideInStyle(initialOffset) {
  const offset = useSharedValue(initialOffset);

  useEffect(() => {
    offset.set(withTiming(0, {duration: DURATION_MS}));
  }, [offset]);

  return useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
}

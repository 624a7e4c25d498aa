import {Platform, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const EDGE_WIDTH = 50;
const ACTIVATION_DISTANCE = 20;
const COMPLETION_DISTANCE = 60;

/** Calls onSwipe after a swipe from the left edge on iOS. Android reports its own gesture as a back button press. */
export function BackSwipe({isEnabled, onSwipe, children}) {
  const gesture = Gesture.Pan()
    .withTestId('back-swipe')
    .enabled(isEnabled && Platform.OS === 'ios')
    .hitSlop({left: 0, width: EDGE_WIDTH})
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({translationX}, isSuccessful) => {
      if (isSuccessful && translationX >= COMPLETION_DISTANCE) {
        onSwipe();
      }
    });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.container}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});

import {StyleSheet, View} from 'react-native';

/** Hiding an inactive layer removes it from the Tab order. Unlike display, visibility keeps its lists' measurements. */
export function Layer({isInactive, style, children}) {
  return (
    <View aria-hidden={isInactive} style={[style, isInactive && styles.inactive]}>
      {children}
    </View>
  );
}

// A stack's focused card resets visibility, so without zIndex it would receive the clicks.
const styles = StyleSheet.create({inactive: {visibility: 'hidden', zIndex: -1}});

import {StyleSheet, View} from 'react-native';

/**
 * One of several views that fill the same area. While it isInactive, touches and screen readers skip it. It is still
 * drawn, because transitions and the back gesture reveal it.
 */
export function Layer({isInactive, style, children}) {
  return (
    <View aria-hidden={isInactive} collapsable={false} style={[style, isInactive && styles.inactive]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({inactive: {pointerEvents: 'none'}});

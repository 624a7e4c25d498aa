import {StyleSheet, View} from 'react-native';
import {getGapStyle} from '../theme/sharedStyles';

/** A horizontal group, centred vertically. isSpread moves the children to both ends; isFlexible fills the parent. */
export function Row({gap = 8, isSpread, isFlexible, isWrapping, style, ...viewProps}) {
  return (
    <View
      style={[
        styles.row,
        getGapStyle(gap),
        isSpread && styles.spread,
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Column({gap = 0, isFlexible, style, ...viewProps}) {
  return <View style={[getGapStyle(gap), isFlexible && styles.flexible, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  flexible: {flex: 1},
  wrapping: {flexWrap: 'wrap'},
});

import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from './Layout';

/** Buttons that share a row, and wrap to a row each when their labels do not fit. */
export function ButtonRow({children}) {
  return (
    <Row gap={10} isWrapping>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({cell: {flexGrow: 1, flexShrink: 1}});

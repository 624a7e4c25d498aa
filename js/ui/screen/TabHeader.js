import {StyleSheet} from 'react-native';
import {Column, Row} from '../Layout';
import {Text} from '../Text';

/** The large header of a tab's first screen. children are its trailing actions. */
export function TabHeader({overline, title, children}) {
  return (
    <Row gap={10} style={styles.header}>
      <Column isFlexible>
        <Text variant="captionStrong" color="onSurfaceVariant" numberOfLines={1}>
          {overline}
        </Text>
        <Text role="heading" aria-level={1} variant="headline" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({header: {paddingLeft: 4, paddingTop: 14, paddingBottom: 12}});

import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

/** The label above a group, with an optional trailing detail (such as a count) or action (Button props). */
export function SectionHeader({title, detail, action}) {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" aria-level={2} variant="captionStrong" color="onSurfaceVariant" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="captionStrong" color="onSurfaceVariant" isTabular>
          {detail}
        </Text>
      )}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: 4, paddingTop: 8},
  title: {flexShrink: 1},
  // The 44 pt touch target overlaps the gaps around the header, so that it adds no height.
  action: {marginVertical: -13},
});

import {StyleSheet} from 'react-native';
import {Icon} from '../ui/Icon';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';

/** Fills the detail pane while nothing is selected. It is muted, because the list beside it may show an EmptyState. */
export function DetailPlaceholder({icon, title, message}) {
  return (
    <Column gap={6} isFlexible style={styles.placeholder}>
      <Icon name={icon} size={40} color="outline" />
      <Text role="heading" aria-level={2} variant="subtitle" color="onSurfaceVariant" isCentered>
        {title}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({placeholder: {alignItems: 'center', justifyContent: 'center', padding: 24}});

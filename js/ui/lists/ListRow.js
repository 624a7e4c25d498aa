import {StyleSheet, View} from 'react-native';
import {Icon} from '../Icon';
import {IconCircle} from '../IconCircle';
import {Column} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** A row of a RowGroup. leading replaces the icon. With onPress, the row is a button with a chevron. */
export function ListRow({icon, tone, leading, overline, title, subtitle, trailing, onPress, hasChevron, ...props}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        {Boolean(overline) && (
          <Text variant="caption" color="onSurfaceVariant">
            {overline}
          </Text>
        )}
        <Text variant="subtitle" color={tone === 'danger' ? 'error' : 'onSurface'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {(hasChevron ?? Boolean(onPress)) && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
});

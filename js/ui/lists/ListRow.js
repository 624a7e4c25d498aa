import {StyleSheet, View} from 'react-native';
import {useMinTextWidthStyle} from '../../theme/useMinTextWidthStyle';
import {Icon} from '../Icon';
import {IconCircle} from '../IconCircle';
import {Column, Row} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/**
 * A row of a RowGroup. leading replaces the icon. value, such as an amount, wraps below the text when both do not fit;
 * trailing never does. With onPress, the row is a button with a chevron.
 */
export function ListRow({
  icon,
  tone,
  leading,
  overline,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  hasChevron,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const textStyle = useMinTextWidthStyle(110);
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Row gap={12} isFlexible isWrapping style={styles.content}>
        <Column style={textStyle}>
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
        {value}
      </Row>
      {trailing}
      {(hasChevron ?? Boolean(onPress)) && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
  content: {justifyContent: 'flex-end', rowGap: 2},
});

import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../theme/metrics';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

/** A small status label in one of the theme's tones. */
export function Pill({label, icon, tone = 'neutral'}) {
  const {tones} = useTheme();
  return (
    <Row gap={4} style={[styles.pill, {backgroundColor: tones[tone].fill}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
  pill: {maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.full},
});

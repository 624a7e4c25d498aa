import {View} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {getShadeColor, SWATCH_COLORS} from '../theme/shadeColors';
import {Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {formatShade} from './describeLine';

export function ShadeChip({shade}) {
  const styles = useStyles();
  const strings = useStrings();
  const backgroundColor = getShadeColor(shade);
  return (
    <Row gap={5} style={styles.chip}>
      {backgroundColor && <View style={[styles.swatch, {backgroundColor}]} />}
      <Text variant="captionStrong" style={styles.code}>
        {formatShade(shade, strings)}
      </Text>
    </Row>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  chip: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
  swatch: {width: 12, height: 12, borderRadius: RADII.full, borderWidth: 1, borderColor: SWATCH_COLORS.outline},
  code: {flexShrink: 1, minWidth: 0},
}));

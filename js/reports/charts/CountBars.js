import {useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatters} from '../../strings/LocalizationProvider';
import {createUseStyles} from '../../theme/createUseStyles';
import {RADII} from '../../theme/metrics';
import {getThemeColor} from '../../theme/themes';
import {Row} from '../../ui/Layout';
import {Text} from '../../ui/Text';

const BAR_HEIGHT = 10;
const MIN_LABEL_WIDTH = 88;

/** Horizontal bars [{label, count, color}], scaled to the largest count. */
export function CountBars({bars}) {
  const styles = useStyles();
  const theme = useTheme();
  const {formatNumber} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const maximumCount = Math.max(...bars.map(bar => bar.count));
  return bars.map(({label, count, color}) => (
    <Row key={label} accessible role="img" aria-label={`${label}: ${formatNumber(count)}`}>
      <Text style={[styles.label, {minWidth: MIN_LABEL_WIDTH * fontScale}]}>{label}</Text>
      <View style={styles.track}>
        {count > 0 && (
          <View
            style={[
              styles.bar,
              {width: `${(count / maximumCount) * 100}%`, backgroundColor: getThemeColor(theme, color)},
            ]}
          />
        )}
      </View>
      <Text variant="bodyStrong" isTabular style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Row>
  ));
}

const useStyles = createUseStyles(({colors}) => ({
  label: {flex: 1},
  track: {flex: 2, height: BAR_HEIGHT, borderRadius: RADII.full, backgroundColor: colors.background},
  bar: {minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.full},
  count: {minWidth: 44, textAlign: 'right'},
}));

import {arc} from 'd3-shape';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../ui/Text';

const SIZE = 108;
const RADIUS = SIZE / 2;
const THICKNESS = 12;

const buildArcPath = arc()
  .innerRadius(RADIUS - THICKNESS)
  .outerRadius(RADIUS)
  .cornerRadius(THICKNESS / 2)
  .startAngle(0)
  .endAngle(ratio => ratio * 2 * Math.PI);

export function RingChart({ratio, label}) {
  const {colors} = useTheme();
  return (
    <View style={styles.chart}>
      <Svg aria-hidden width={SIZE} height={SIZE} viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}>
        <Path d={buildArcPath(1)} fill={colors.primaryContainer} />
        <Path d={buildArcPath(ratio)} fill={colors.brand} />
      </Svg>
      <Text variant="title" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'center', justifyContent: 'center'},
  label: {position: 'absolute', fontSize: 24},
});

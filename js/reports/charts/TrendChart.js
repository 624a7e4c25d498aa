import {area, curveMonotoneX} from 'd3-shape';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Circle, Path} from 'react-native-svg';

const HEIGHT = 60;
const DOT_RADIUS = 4;

const buildAreaPath = area().y0(HEIGHT).curve(curveMonotoneX);
const buildLinePath = buildAreaPath.lineY1();

/** Scales values to points, from a zero baseline. A null value keeps its position and has no point. */
function getPoints(values, width) {
  const maximum = Math.max(...values) || 1;
  const step = (width - 2 * DOT_RADIUS) / (values.length - 1);
  const getY = value => HEIGHT - DOT_RADIUS - (value / maximum) * (HEIGHT - 2 * DOT_RADIUS);
  return values.flatMap((value, index) => (value === null ? [] : [[DOT_RADIUS + index * step, getY(value)]]));
}

export function TrendChart({values}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  // A single value is drawn as a level line.
  const points = getPoints(values.length === 1 ? [...values, ...values] : values, width);
  return (
    <View aria-hidden onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      {width > 0 && points.length > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path d={buildAreaPath(points)} fill={colors.primaryContainer} />
          <Path d={buildLinePath(points)} fill="none" stroke={colors.brand} strokeWidth={2.5} strokeLinecap="round" />
          <Circle cx={points.at(-1)[0]} cy={points.at(-1)[1]} r={DOT_RADIUS} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({chart: {height: HEIGHT}});

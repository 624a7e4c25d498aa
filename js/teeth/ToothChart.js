import {StyleSheet, View} from 'react-native';
import {getLinesTeeth} from '../../functions/domain/teeth';
import {useStrings} from '../strings/LocalizationProvider';
import {ChartControls} from './chart/ChartControls';
import {ChartDrawing} from './chart/ChartDrawing';
import {CHART_HEIGHT, CHART_WIDTH} from './chart/chartGeometry';
import {includesPrimaryTeeth} from './chart/toothStates';
import {useToothFormatters} from './useToothFormatters';

/**
 * The occlusal chart of lines [{groupKind, teeth, ponticTeeth}]. Without onPressTooth it is a read-only image.
 * anchorTooth is the first tooth of a bridge in progress. Primary teeth are always shown when a line has any.
 */
export function ToothChart({lines, onPressTooth, anchorTooth, hasPrimaryTeeth}) {
  const strings = useStrings();
  const {notationName, formatTeeth} = useToothFormatters();
  const chartProps = {lines, anchorTooth, hasPrimaryTeeth: hasPrimaryTeeth || includesPrimaryTeeth(lines)};
  const accessibilityProps = onPressTooth
    ? {role: 'group', 'aria-label': strings.teeth.chartLabel(notationName)}
    : {role: 'img', accessible: true, 'aria-label': strings.teeth.chartDescription(formatTeeth(getLinesTeeth(lines)))};
  return (
    <View style={styles.container}>
      <View style={styles.chart} {...accessibilityProps}>
        <ChartDrawing {...chartProps} />
        {onPressTooth && <ChartControls {...chartProps} onPressTooth={onPressTooth} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {width: '100%', maxWidth: 440, alignSelf: 'center'},
  chart: {width: '100%', aspectRatio: CHART_WIDTH / CHART_HEIGHT},
});

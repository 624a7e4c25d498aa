import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CHART_HEIGHT, CHART_WIDTH} from '../../teeth/chart/chartGeometry';
import {ToothChart} from '../../teeth/ToothChart';
import {useStackHeaderHeight} from '../../theme/useStackHeaderHeight';
import {Card} from '../../ui/Card';
import {useToothGroups} from './useToothGroups';

/** The height of the step's progress bar, toolbar and footer. */
const STEP_FRAME_HEIGHT = 190;
const MIN_CHART_WIDTH = 300;

/** Fits both arches on the screen, unless the teeth would become too small to press. */
export function ChartCard(chartProps) {
  const lines = useToothGroups();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const headerHeight = useStackHeaderHeight();
  const availableHeight = height - insets.top - insets.bottom - headerHeight - STEP_FRAME_HEIGHT;
  const maxWidth = Math.max(MIN_CHART_WIDTH, (availableHeight * CHART_WIDTH) / CHART_HEIGHT);
  return (
    <Card style={styles.card}>
      <View style={[styles.chart, {maxWidth}]}>
        <ToothChart lines={lines} {...chartProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: 4}, chart: {width: '100%', alignSelf: 'center'}});

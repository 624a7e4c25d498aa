import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {CHART_CENTER, getChartTeeth, TOOTH_GEOMETRY} from './chart/chartGeometry';

const WIDTH = 48;
const HEIGHT = 58;
const SCALE = {x: 0.125, y: 0.094};

function buildDotsPath(teeth, radius) {
  return teeth
    .map(toothNumber => {
      const {center} = TOOTH_GEOMETRY[toothNumber];
      const left = WIDTH / 2 + (center.x - CHART_CENTER.x) * SCALE.x - radius;
      const middle = HEIGHT / 2 + (center.y - CHART_CENTER.y) * SCALE.y;
      const arc = `a${radius},${radius} 0 1 0`;
      return `M${left.toFixed(1)},${middle.toFixed(1)}${arc} ${2 * radius},0${arc} ${-2 * radius},0Z`;
    })
    .join('');
}

const ARCH_PATH = buildDotsPath(getChartTeeth(false), 1.35);

/** A decorative miniature of the chart that marks teeth. */
export function ArchThumbnail({teeth}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={ARCH_PATH} fill={colors.primary} fillOpacity={0.35} />
        {teeth.length > 0 && <Path d={buildDotsPath(teeth, 3)} fill={colors.primary} />}
      </Svg>
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  thumbnail: {width: WIDTH, height: HEIGHT, borderRadius: RADII.field, backgroundColor: colors.primaryContainer},
}));

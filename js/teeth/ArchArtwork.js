import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {G, Path} from 'react-native-svg';
import {getChartTeeth, TOOTH_GEOMETRY} from './chart/chartGeometry';

const VIEW_BOX = {left: 40, top: -28, width: 131, height: 310};
const GEOMETRIES = getChartTeeth(false).map(toothNumber => TOOTH_GEOMETRY[toothNumber]);
const OUTLINES_PATH = GEOMETRIES.map(({outlinePath}) => outlinePath).join('');
const FISSURES_PATH = GEOMETRIES.map(({fissurePath}) => fissurePath).join('');

/** A faint half arch along the right edge of its parent, whose background is inverseSurface. */
export function ArchArtwork() {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox={Object.values(VIEW_BOX).join(' ')}>
        <G transform="rotate(-6 172 36)">
          <Path d={OUTLINES_PATH} fill={colors.inverseSurfaceVariant} fillOpacity={0.8} />
          <Path
            d={FISSURES_PATH}
            fill="none"
            stroke={colors.inverseSurface}
            strokeOpacity={0.6}
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: '100%',
    aspectRatio: VIEW_BOX.width / VIEW_BOX.height,
    pointerEvents: 'none',
  },
});

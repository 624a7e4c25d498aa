import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {getShadeColor, SWATCH_COLORS} from '../theme/shadeColors';
import {BODY_ZONE, SHADE_ZONES} from './shadeZones';

const WIDTH = 104;
const HEIGHT = 194;

// An upper central incisor from the front, in thirds, above a prepared stump. Each is level with its row of the map.
const ZONE_PATHS = {
  cervicalShade: 'M13 50C20 22 33 2 52 2C71 2 84 22 91 50Q52 38 13 50Z',
  shade: 'M13 50Q52 38 91 50C95 65 97 82 98 99Q52 91 6 99C7 82 9 65 13 50Z',
  incisalShade: 'M6 99Q52 91 98 99C99 108 99 117 98 125Q96 139 82 140Q48 142 17 140Q6 139 6 128Q5 113 6 99Z',
  stumpShade: 'M30 164Q34 149 52 149Q70 149 74 164H69L65 186Q64 192 58 192H46Q40 192 39 186L35 164Z',
};
const HIGHLIGHT_PATH = 'M25 57Q21 71 20 86';

/** Draws shades, by zone, on a tooth. activeZone is outlined. */
export function ShadeMapDrawing({shades, activeZone, height}) {
  const {colors} = useTheme();

  function getZoneFill(zone) {
    return shades[zone] ? (getShadeColor(shades[zone]) ?? colors.surfaceVariant) : 'none';
  }

  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {SHADE_ZONES.map(zone => (
          <Path
            key={zone}
            d={ZONE_PATHS[zone]}
            fill={getZoneFill(zone)}
            stroke={colors.outline}
            strokeLinejoin="round"
          />
        ))}
        {getShadeColor(shades[BODY_ZONE]) && (
          <Path d={HIGHLIGHT_PATH} fill="none" stroke={SWATCH_COLORS.highlight} strokeWidth={4} strokeLinecap="round" />
        )}
        {activeZone && (
          <Path
            d={ZONE_PATHS[activeZone]}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

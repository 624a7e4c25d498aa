import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {SHADE_GUIDES} from '../clinicalOptions/shadeGuides';
import {getShadeColor, SWATCH_COLORS} from '../theme/shadeColors';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';

const TAB_PATH = 'M12 1C18.5 1 22.5 13 22.5 24Q22.5 30 17 30H7Q1.5 30 1.5 24C1.5 13 5.5 1 12 1Z';
const HIGHLIGHT_PATH = 'M8 11Q6.2 16 6.2 22';

function ShadeTab({shade, isSelected, onPress}) {
  const {colors} = useTheme();
  const shadeColor = getShadeColor(shade);
  return (
    <Tile aria-label={shade} isSelected={isSelected} onPress={onPress} style={styles.tab}>
      <Svg aria-hidden width={24} height={31}>
        <Path
          d={TAB_PATH}
          fill={shadeColor ?? 'none'}
          stroke={shadeColor ? SWATCH_COLORS.outline : colors.outline}
          strokeWidth={0.8}
        />
        <Path
          d={HIGHLIGHT_PATH}
          fill="none"
          stroke={shadeColor ? SWATCH_COLORS.highlight : colors.fieldOutline}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {shade}
      </Text>
    </Tile>
  );
}

/** The tooth-shaped tabs of one shade guide. */
export function ShadeTabs({guideName, selectedShade, onSelect}) {
  return SHADE_GUIDES[guideName].map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((shade, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {shade && <ShadeTab shade={shade} isSelected={shade === selectedShade} onPress={() => onSelect(shade)} />}
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  cell: {flex: 1},
  tab: {alignItems: 'center', paddingHorizontal: 0, paddingTop: 5, paddingBottom: 1},
});

import {StyleSheet} from 'react-native';
import {useStrings} from '../strings/LocalizationProvider';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {formatShade} from './describeLine';
import {ShadeChip} from './ShadeChip';
import {ShadeMapDrawing} from './ShadeMapDrawing';
import {SHADE_ZONES} from './shadeZones';

function ZoneRow({zone, shade, variant, color}) {
  const texts = useStrings().restorations;
  return (
    <Row isSpread isWrapping gap={2} style={styles.zoneRow}>
      <Text variant={variant} color={color}>
        {texts.zones[zone]}
      </Text>
      {shade ? <ShadeChip shade={shade} /> : <Text color="onSurfaceVariant">—</Text>}
    </Row>
  );
}

/** The read-only map of shades, which are keyed by the members of SHADE_ZONES. */
export function ShadeMap({shades}) {
  return (
    <Row gap={10}>
      <ShadeMapDrawing shades={shades} height={90} />
      <Column isFlexible gap={2}>
        {SHADE_ZONES.map(zone => (
          <ZoneRow key={zone} zone={zone} shade={shades[zone]} variant="caption" color="onSurfaceVariant" />
        ))}
      </Column>
    </Row>
  );
}

/** The map of shades with a tile per zone, which chooses the zone to edit. */
export function ShadeZonePicker({shades, activeZone, onChange}) {
  const strings = useStrings();
  const {zone: groupLabel, zones, notSet, detailSummary} = strings.restorations;
  return (
    <Row gap={12}>
      <ShadeMapDrawing shades={shades} activeZone={activeZone} height={194} />
      <Column isFlexible gap={6} role="radiogroup" aria-label={groupLabel}>
        {SHADE_ZONES.map(zone => (
          <Tile
            key={zone}
            aria-label={detailSummary(zones[zone], formatShade(shades[zone], strings) || notSet)}
            isSelected={zone === activeZone}
            onPress={() => onChange(zone)}
            style={styles.zoneTile}>
            <ZoneRow zone={zone} shade={shades[zone]} variant="captionStrong" />
          </Tile>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  zoneRow: {minHeight: 24, alignContent: 'center'},
  zoneTile: {paddingHorizontal: 10, paddingVertical: 2},
});

import {useStrings} from '../strings/LocalizationProvider';
import {createUseStyles} from '../theme/createUseStyles';
import {RADII} from '../theme/metrics';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {describeDetails} from './describeLine';
import {ShadeMap} from './ShadeMap';
import {SHADE_ZONES} from './shadeZones';

/** The material and design details of line, with its zone shades as a map. */
export function LineDetails({line}) {
  const styles = useStyles();
  const strings = useStrings();
  const details = describeDetails(line, strings);
  const textDetails = details.filter(({field}) => !SHADE_ZONES.includes(field));
  return (
    <>
      {textDetails.length > 0 && (
        <Column gap={6} style={styles.panel}>
          {textDetails.map(({field, label, value}) => (
            <Row key={field} isSpread isWrapping gap={0} style={styles.detail}>
              <Text variant="caption" color="onSurfaceVariant">
                {label}
              </Text>
              <Text variant="captionStrong" style={styles.value}>
                {value}
              </Text>
            </Row>
          ))}
        </Column>
      )}
      {details.length > textDetails.length && <ShadeMap shades={{...line.details, shade: line.shade}} />}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  panel: {padding: 10, borderRadius: RADII.field, backgroundColor: colors.background},
  detail: {columnGap: 12},
  value: {maxWidth: '100%'},
}));

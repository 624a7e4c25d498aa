import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {DETAIL_OPTIONS, SHADE_FIELDS, TOOTH_SHADE_FIELDS} from '../../functions/domain/designDetails';
import {MAX_NAME_LENGTH, MAX_SHADE_LENGTH} from '../../functions/domain/limits';
import {useStrings} from '../strings/LocalizationProvider';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {Card} from '../ui/Card';
import {TextField} from '../ui/forms/TextField';
import {TileField} from '../ui/forms/TileField';
import {Icon} from '../ui/Icon';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {buildOptions} from '../utilities/buildOptions';
import {describeFields, getDetailFields} from './describeLine';

function DetailField({control, name, field}) {
  const texts = useStrings().restorations;
  const fieldProps = {control, name, label: texts.fields[field]};
  if (field in DETAIL_OPTIONS) {
    const options = buildOptions(DETAIL_OPTIONS[field], texts.options[field]);
    return <TileField {...fieldProps} options={options} selection="optional" />;
  }
  const maxLength = SHADE_FIELDS.includes(field) ? MAX_SHADE_LENGTH : MAX_NAME_LENGTH;
  return <TextField {...fieldProps} maxLength={maxLength} autoCorrect={false} enterKeyHint="done" />;
}

/** Edits the form's `${prefix}details` for restorationType, except the zone shades, which ShadeCard edits. */
export function DesignDetailsFields({control, prefix = '', restorationType}) {
  const strings = useStrings();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = useWatch({control, name: `${prefix}details`});
  const fields = getDetailFields(restorationType).filter(field => !TOOTH_SHADE_FIELDS.includes(field));
  if (fields.length === 0) {
    return null;
  }

  const summary = describeFields(fields, details ?? {}, strings)
    .map(({label, value}) => strings.restorations.detailSummary(label, value))
    .join('\n');
  return (
    <Card gap={14}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.disclosure}>
        <Column isFlexible>
          <Text variant="subtitle">{strings.restorations.designDetails}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary && !isExpanded ? summary : strings.restorations.optional}
          </Text>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded &&
        fields.map(field => (
          <DetailField key={field} control={control} name={`${prefix}details.${field}`} field={field} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  disclosure: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8},
});

import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {TOOTH_SHADE_FIELDS} from '../../functions/domain/designDetails';
import {STUMP_GUIDE_NAMES, TOOTH_GUIDE_NAMES} from '../clinicalOptions/shadeGuides';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {FieldError} from '../ui/forms/FieldError';
import {Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {ShadeField} from './ShadeField';
import {ShadeZonePicker} from './ShadeMap';
import {BODY_ZONE, canHaveZones, hasZoneShades} from './shadeZones';

const CLEARED_ZONES = Object.fromEntries(TOOTH_SHADE_FIELDS.map(zone => [zone, '']));

/** Edits the form's `${prefix}shade`, and the zone shades in `${prefix}details` when restorationType uses them. */
export function ShadeCard({control, prefix = '', restorationType}) {
  const {restorations: texts, prescription: prescriptionTexts} = useStrings();
  const body = useController({control, name: `${prefix}shade`});
  const {field: detailsField} = useController({control, name: `${prefix}details`});
  // detailsField.value does not follow changes to nested fields.
  const details = useWatch({control, name: detailsField.name});
  const [chosenZone, setChosenZone] = useState(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const isMapShown = canHaveZones(restorationType) && (chosenZone !== null || hasZoneShades(details));
  const zone = isMapShown && chosenZone ? chosenZone : BODY_ZONE;
  const isBodyZone = zone === BODY_ZONE;
  const fieldName = isBodyZone ? body.field.name : `${detailsField.name}.${zone}`;

  function removeZones() {
    detailsField.onChange({...details, ...CLEARED_ZONES});
    setChosenZone(null);
    setIsConfirmingRemoval(false);
  }

  const requestZoneRemoval = () => (hasZoneShades(details) ? setIsConfirmingRemoval(true) : removeZones());

  return (
    <Card>
      <Row isSpread>
        <Text role="heading" aria-level={2} variant="subtitle">
          {texts.fields.shade}
        </Text>
        {canHaveZones(restorationType) && (
          <Button
            variant="text"
            label={isMapShown ? texts.removeZones : texts.addZones}
            onPress={isMapShown ? requestZoneRemoval : () => setChosenZone(BODY_ZONE)}
            style={styles.action}
          />
        )}
      </Row>
      {isMapShown && (
        <ShadeZonePicker shades={{...details, shade: body.field.value}} activeZone={zone} onChange={setChosenZone} />
      )}
      {!isBodyZone && (
        <FieldError validationCode={body.fieldState.error?.message} submitCount={body.formState.submitCount} />
      )}
      <ShadeField
        key={fieldName}
        control={control}
        name={fieldName}
        label={texts.fields[zone]}
        guideNames={zone === 'stumpShade' ? STUMP_GUIDE_NAMES : TOOTH_GUIDE_NAMES}
        isOptional={!isBodyZone}
      />
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={texts.removeZonesTitle}
          message={texts.removeZonesMessage}
          confirmLabel={prescriptionTexts.remove}
          onConfirm={removeZones}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Card>
  );
}

// The 44 pt touch target overlaps the card's padding, so that it adds no height.
const styles = StyleSheet.create({action: {flexShrink: 1, marginVertical: -11}});

import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {NO_SHADE} from '../../functions/domain/designDetails';
import {MAX_SHADE_LENGTH} from '../../functions/domain/limits';
import {triggerHaptic} from '../../src/components/Haptics';
import {findShadeGuide, TOOTH_GUIDE_NAMES} from '../clinicalOptions/shadeGuides';
import {useStrings} from '../strings/LocalizationProvider';
import {FieldError} from '../ui/forms/FieldError';
import {TextField} from '../ui/forms/TextField';
import {Column, Row} from '../ui/Layout';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Text} from '../ui/Text';
import {Tile} from '../ui/Tile';
import {buildOptions} from '../utilities/buildOptions';
import {ShadeTabs} from './ShadeTabs';

function TextTile({label, isSelected, onPress}) {
  return (
    <Tile isSelected={isSelected} onPress={onPress} style={styles.textTile}>
      <Text variant="captionStrong" isCentered>
        {label}
      </Text>
    </Tile>
  );
}

/**
 * A react-hook-form field for a shade from guideNames, or free text from another guide. A required field offers
 * "No shade"; with isOptional, a second press clears the shade instead.
 */
export function ShadeField({control, name, label, guideNames = TOOTH_GUIDE_NAMES, isOptional}) {
  const texts = useStrings().restorations;
  const {field, fieldState, formState} = useController({control, name});
  const [chosenGuideName, setChosenGuideName] = useState(null);
  const [hasChosenText, setHasChosenText] = useState(false);
  const valueGuideName = findShadeGuide(field.value, guideNames);
  const guideName = chosenGuideName ?? valueGuideName ?? guideNames[0];
  const isFreeText = hasChosenText || (Boolean(field.value) && field.value !== NO_SHADE && !valueGuideName);
  const selectedShade = isFreeText ? null : field.value;

  function selectShade(shade) {
    triggerHaptic('selection');
    setChosenGuideName(guideName);
    setHasChosenText(false);
    field.onChange(isOptional && shade === selectedShade ? '' : shade);
  }

  function selectFreeText() {
    if (!isFreeText) {
      setChosenGuideName(guideName);
      setHasChosenText(true);
      field.onChange('');
    }
  }

  return (
    <Column gap={10}>
      <SegmentedControl
        label={texts.shadeGuide}
        options={buildOptions(guideNames, texts.shadeGuides)}
        value={guideName}
        onChange={setChosenGuideName}
      />
      <Column gap={6} role="radiogroup" aria-label={label}>
        <ShadeTabs guideName={guideName} selectedShade={selectedShade} onSelect={selectShade} />
        <Row gap={6}>
          {!isOptional && (
            <TextTile
              label={texts.noShade}
              isSelected={selectedShade === NO_SHADE}
              onPress={() => selectShade(NO_SHADE)}
            />
          )}
          <TextTile label={texts.otherGuide} isSelected={isFreeText} onPress={selectFreeText} />
        </Row>
      </Column>
      {isFreeText ? (
        <TextField
          control={control}
          name={name}
          label={texts.otherShade}
          maxLength={MAX_SHADE_LENGTH}
          autoFocus={hasChosenText}
          autoCorrect={false}
          enterKeyHint="done"
          onFocus={() => setHasChosenText(true)}
        />
      ) : (
        <FieldError validationCode={fieldState.error?.message} submitCount={formState.submitCount} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({textTile: {flex: 1, alignSelf: 'stretch'}});

import {useState} from 'react';
import {useController} from 'react-hook-form';
import {joinDetails} from '../../utilities/joinDetails';
import {Column} from '../Layout';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldError} from './FieldError';
import {PickerBox} from './PickerBox';
import {SearchPickerSheet} from './SearchPickerSheet';

/** A react-hook-form field that holds one of many values, chosen in a SearchPickerSheet. */
export function SearchPickerField({control, name, label, hint, searchLabel, values, describeValue}) {
  const {field, fieldState, formState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  const {title, subtitle} = describeValue(field.value);
  const valueText = joinDetails(title, subtitle);

  function selectValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Column gap={4}>
      <Touchable aria-label={`${label}, ${valueText}`} onPress={() => setIsOpen(true)}>
        <PickerBox label={label} value={valueText} isInvalid={fieldState.invalid} />
      </Touchable>
      <FieldError validationCode={fieldState.error?.message} submitCount={formState.submitCount} />
      <Text variant="caption" color="onSurfaceVariant">
        {hint}
      </Text>
      {isOpen && (
        <SearchPickerSheet
          title={label}
          searchLabel={searchLabel}
          values={values}
          selectedValue={field.value}
          describeValue={describeValue}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

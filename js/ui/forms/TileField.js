import {useController} from 'react-hook-form';
import {Column, Row} from '../Layout';
import {Text} from '../Text';
import {Tile} from '../Tile';
import {FieldError} from './FieldError';

function getNextValue(selection, currentValue, pressedValue) {
  if (selection === 'multiple') {
    return currentValue.includes(pressedValue)
      ? currentValue.filter(value => value !== pressedValue)
      : [...currentValue, pressedValue];
  }
  return selection === 'optional' && currentValue === pressedValue ? null : pressedValue;
}

/**
 * A react-hook-form field of option tiles [{value, label}]. selection is 'single', 'optional' (a second press clears
 * the value) or 'multiple' (the value is an array). onChange is called after the form is updated.
 */
export function TileField({control, name, label, options, selection = 'single', disabled, onChange}) {
  const {field, fieldState, formState} = useController({control, name});
  const isMultiple = selection === 'multiple';

  function handlePress(pressedValue) {
    const value = getNextValue(selection, field.value, pressedValue);
    if (value !== field.value) {
      field.onChange(value);
      onChange?.(value);
    }
  }

  return (
    <Column gap={8}>
      <Text variant="captionStrong" color="onSurfaceVariant">
        {label}
      </Text>
      <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(option => {
          const isSelected = isMultiple ? field.value.includes(option.value) : field.value === option.value;
          return (
            <Tile
              key={option.value}
              role={isMultiple ? 'checkbox' : 'radio'}
              isSelected={isSelected}
              disabled={disabled}
              onPress={() => handlePress(option.value)}>
              <Text isTabular color={isSelected ? 'onPrimaryContainer' : 'onSurface'}>
                {option.label}
              </Text>
            </Tile>
          );
        })}
      </Row>
      <FieldError validationCode={fieldState.error?.message} submitCount={formState.submitCount} />
    </Column>
  );
}

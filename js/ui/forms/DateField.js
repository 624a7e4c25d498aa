import {useController} from 'react-hook-form';
import {DatePicker} from '../../../src/components/DatePicker';
import {useFormatters} from '../../strings/LocalizationProvider';
import {Column} from '../Layout';
import {FieldError} from './FieldError';
import {PickerBox} from './PickerBox';

/** A react-hook-form field that holds a YYYY-MM-DD date, chosen in the platform's picker. */
export function DateField({control, name, label, minimumDate, onChange}) {
  const {formatDate, locale} = useFormatters();
  const {field, fieldState, formState} = useController({control, name});

  function handleChange(date) {
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <Column gap={4}>
      <DatePicker value={field.value} minimumDate={minimumDate} label={label} locale={locale} onChange={handleChange}>
        <PickerBox
          label={label}
          value={formatDate(field.value)}
          icon="calendar-outline"
          isInvalid={fieldState.invalid}
        />
      </DatePicker>
      <FieldError validationCode={fieldState.error?.message} submitCount={formState.submitCount} />
    </Column>
  );
}

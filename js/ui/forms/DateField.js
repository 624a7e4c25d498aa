import {useController} from 'react-hook-form';
import {DatePicker} from '../../../src/components/DatePicker';
import {useFormatters} from '../../strings/LocalizationProvider';
import {Column} from '../Layout';
import {FieldError} from './FieldError';
import {PickerBox} from './PickerBox';

/** A react-hook-form field for a YYYY-MM-DD date from the platform's picker. It shows fallbackDate while it is null. */
export function DateField({control, name, label, minimumDate, fallbackDate}) {
  const {formatDate, locale} = useFormatters();
  const {field, fieldState, formState} = useController({control, name});
  const shownDate = field.value ?? fallbackDate;

  return (
    <Column gap={4}>
      <DatePicker value={shownDate} minimumDate={minimumDate} label={label} locale={locale} onChange={field.onChange}>
        <PickerBox label={label} value={formatDate(shownDate)} icon="calendar-outline" isInvalid={fieldState.invalid} />
      </DatePicker>
      <FieldError validationCode={fieldState.error?.message} submitCount={formState.submitCount} />
    </Column>
  );
}

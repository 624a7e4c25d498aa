import {get, useFormState} from 'react-hook-form';
import {FieldError} from '../../ui/forms/FieldError';
import {usePrescription} from './PrescriptionContext';

/** The error of a field that a picker sets with form.setValue. */
export function FormFieldError({name}) {
  const {errors, submitCount} = useFormState({control: usePrescription().form.control, name});
  return <FieldError validationCode={get(errors, name)?.message} submitCount={submitCount} />;
}

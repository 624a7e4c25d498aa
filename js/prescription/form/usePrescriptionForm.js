import {useEffect, useRef} from 'react';
import {set, useForm, useWatch} from 'react-hook-form';
import {buildFormValues} from './formValues';
import {useReferences} from './useReferences';
import {validatePrescription} from './validation';

function resolveValues(values, referencesRef) {
  const errors = {};
  for (const [path, message] of Object.entries(validatePrescription(values, referencesRef.current))) {
    set(errors, path, {type: 'validate', message});
  }
  return {values, errors};
}

/** Creates the form of draft. Invalid fields are flagged after Send, or from the start when the draft isRefused. */
export function usePrescriptionForm(draft, isRefused) {
  // The references depend on the form's own patientId and labId, so the resolver receives them through a ref.
  const referencesRef = useRef(null);
  const form = useForm({
    defaultValues: buildFormValues(draft),
    resolver: resolveValues,
    context: referencesRef,
    shouldFocusError: false,
  });
  const patientId = useWatch({control: form.control, name: 'patientId'});
  const labId = useWatch({control: form.control, name: 'labId'});
  const references = useReferences({patientId, labId});
  const {isSubmitted} = form.formState;
  const labName = references.lab?.name;

  // A lab that was just connected is selected before its document has loaded.
  useEffect(() => {
    if (labName && !form.getValues('labName')) {
      form.setValue('labName', labName);
    }
  }, [form, labName]);

  useEffect(() => {
    referencesRef.current = references;
    if (isSubmitted) {
      form.trigger();
    } else if (isRefused) {
      // Only a submitted form validates a field again when it changes.
      form.handleSubmit(() => {})();
    }
  }, [form, references, isSubmitted, isRefused]);

  return {form, references};
}

import {createFieldErrorHandler} from '../ui/forms/createFieldErrorHandler';
import {useDiscardGuard} from '../ui/forms/useDiscardGuard';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {useAction} from '../ui/useAction';

/** Creates a form that calls saveValues(services, values) with its parsed values, and then closes the screen. */
export function useProfileForm({schema, defaultValues, saveValues, fieldNamesByErrorCode = {}}) {
  const form = useSchemaForm(schema, defaultValues);
  const {discardSheet, closeScreen} = useDiscardGuard(form.formState.isDirty);
  const {run, isPending} = useAction(saveValues, {
    onSuccess: closeScreen,
    handleError: createFieldErrorHandler(form, fieldNamesByErrorCode),
  });
  return {...form, discardSheet, isPending, submitForm: form.createSubmitHandler(run)};
}

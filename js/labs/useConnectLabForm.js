import * as z from 'zod';
import {codeSchema} from '../../functions/domain/codes';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {useAction} from '../ui/useAction';
import {redeemConnectCode} from './labActions';

const connectLabSchema = z.object({code: codeSchema});
const FIELD_ERROR_CODES = ['code-not-found', 'too-many-attempts'];

/** Returns the props of the form's CodeField and Button. onConnected receives the labId. */
export function useConnectLabForm(onConnected) {
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const form = useSchemaForm(connectLabSchema, {code: ''});

  function showFieldError({errorCode}) {
    const isFieldError = FIELD_ERROR_CODES.includes(errorCode);
    if (isFieldError) {
      form.setError('code', {message: errorCode});
    }
    return isFieldError;
  }

  const connectAction = useAction(redeemConnectCode, {
    onSuccess: ({labId}) => onConnected(labId),
    handleError: showFieldError,
  });
  const submitForm = form.createSubmitHandler(connectAction.run);

  return {
    isDirty: form.formState.isDirty,
    fieldProps: {
      control: form.control,
      name: 'code',
      label: strings.labs.connectCode,
      hint: strings.labs.connectCodeHint,
      autoFocus: true,
      disabled: isReadOnly,
      enterKeyHint: 'go',
      onSubmitEditing: submitForm,
    },
    buttonProps: {
      label: strings.labs.connect,
      isBusy: connectAction.isPending,
      disabled: isReadOnly,
      onPress: submitForm,
    },
  };
}

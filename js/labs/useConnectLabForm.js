import * as z from 'zod';
import {codeSchema} from '../../functions/domain/codes';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {createFieldErrorHandler} from '../ui/forms/createFieldErrorHandler';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {useAction} from '../ui/useAction';
import {redeemConnectCode} from './labActions';

const connectLabSchema = z.object({code: codeSchema});
const FIELD_NAMES_BY_ERROR_CODE = {'code-not-found': 'code', 'too-many-attempts': 'code'};

/** Returns the props of the form's CodeField and Button. onConnected receives the labId. */
export function useConnectLabForm(onConnected) {
  const strings = useStrings();
  const {isReadOnly} = useAccount();
  const form = useSchemaForm(connectLabSchema, {code: ''});
  const connectAction = useAction(redeemConnectCode, {
    onSuccess: ({labId}) => onConnected(labId),
    handleError: createFieldErrorHandler(form, FIELD_NAMES_BY_ERROR_CODE),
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

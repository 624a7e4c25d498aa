import {reauthenticationSchema} from '../../../functions/domain/account';
import {PasswordField} from '../../account/fields/PasswordField';
import {useIdentity} from '../../account/session/SessionProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {ButtonRow} from '../../ui/ButtonRow';
import {createFieldErrorHandler} from '../../ui/forms/createFieldErrorHandler';
import {useSchemaForm} from '../../ui/forms/useSchemaForm';
import {Sheet} from '../../ui/Sheet';
import {Text} from '../../ui/Text';
import {useShowToast} from '../../ui/toast/ToastProvider';
import {useAction} from '../../ui/useAction';
import {useDeleteAccount} from './useDeleteAccount';

export function DeleteAccountSheet({onClose}) {
  const strings = useStrings();
  const texts = strings.profile.deletion;
  const showToast = useShowToast();
  const {email} = useIdentity();
  const form = useSchemaForm(reauthenticationSchema, {password: ''});
  const deleteAction = useAction(useDeleteAccount(), {
    onSuccess: () => showToast(texts.done),
    handleError: createFieldErrorHandler(form, {'wrong-password': 'password'}),
  });
  return (
    <Sheet
      title={texts.confirmTitle}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={strings.common.cancel} variant="tonal" disabled={deleteAction.isPending} onPress={onClose} />
          <Button
            label={texts.confirm}
            variant="danger"
            isBusy={deleteAction.isPending}
            onPress={form.createSubmitHandler(deleteAction.run)}
          />
        </ButtonRow>
      }>
      <Text color="onSurfaceVariant">{texts.confirmMessage(email)}</Text>
      <PasswordField control={form.control} enterKeyHint="done" />
    </Sheet>
  );
}

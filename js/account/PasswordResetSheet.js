import {useState} from 'react';
import {passwordResetSchema} from '../../functions/domain/account';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {createFieldErrorHandler} from '../ui/forms/createFieldErrorHandler';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {Notice} from '../ui/Notice';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {useAction} from '../ui/useAction';
import {requestPasswordReset} from './authentication';
import {EmailField} from './fields/EmailField';

export function PasswordResetSheet({initialEmail, onClose}) {
  const strings = useStrings();
  const texts = strings.account.reset;
  const [recipient, setRecipient] = useState(null);
  const form = useSchemaForm(passwordResetSchema, {email: initialEmail});
  const resetAction = useAction(requestPasswordReset, {
    onSuccess: (result, {email}) => setRecipient(email),
    handleError: createFieldErrorHandler(form, {'email-invalid': 'email'}),
  });
  const submitForm = form.createSubmitHandler(({email}) => resetAction.run({email, language: strings.getLanguage()}));

  if (recipient) {
    return (
      <Sheet title={texts.title} onClose={onClose} footer={<Button label={texts.backToSignIn} onPress={onClose} />}>
        <Notice
          role="alert"
          tone="success"
          icon="email-check-outline"
          title={texts.sentTitle}
          message={texts.sentMessage(recipient)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={texts.title}
      onClose={onClose}
      footer={<Button label={texts.send} isBusy={resetAction.isPending} onPress={submitForm} />}>
      <Text color="onSurfaceVariant">{texts.message}</Text>
      <EmailField control={form.control} label={texts.email} enterKeyHint="send" onSubmitEditing={submitForm} />
    </Sheet>
  );
}

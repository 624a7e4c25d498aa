import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {useDiscardGuard} from '../../ui/forms/useDiscardGuard';
import {Screen} from '../../ui/screen/Screen';
import {ScrollContent} from '../../ui/screen/ScrollContent';
import {StackHeader} from '../../ui/screen/StackHeader';
import {SectionHeader} from '../../ui/SectionHeader';
import {EmailField} from '../fields/EmailField';
import {PasswordField} from '../fields/PasswordField';

/** The screen around a form from useRegistrationForm. children are the fields before the e-mail and password. */
export function RegistrationForm({form, title, submitLabel, children}) {
  const strings = useStrings();
  const {discardSheet} = useDiscardGuard(form.formState.isDirty);
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button label={submitLabel} isBusy={form.isPending} onPress={form.submitForm} />}>
      <ScrollContent>
        {children}
        {form.needsLogin && (
          <>
            <SectionHeader title={strings.account.signInDetails} />
            <Card>
              <EmailField control={form.control} {...form.getNextFieldProps('password')} />
              <PasswordField control={form.control} isNew onSubmitEditing={form.submitForm} />
            </Card>
          </>
        )}
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}

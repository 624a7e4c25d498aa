import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Screen} from '../ui/screen/Screen';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {StackHeader} from '../ui/screen/StackHeader';

/** The screen around a form from useProfileForm. The rules allow profile edits without a subscription. */
export function ProfileForm({form, title, children}) {
  const strings = useStrings();
  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={<Button label={strings.common.save} isBusy={form.isPending} onPress={form.submitForm} />}>
      <ScrollContent>{children}</ScrollContent>
      {form.discardSheet}
    </Screen>
  );
}

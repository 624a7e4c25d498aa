import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {StackHeader} from '../ui/screen/StackHeader';
import {ProfileFrame} from './ProfileFrame';

/** The screen around a form from useProfileForm. The rules allow profile edits without a subscription. */
export function ProfileForm({form, title, children}) {
  const strings = useStrings();
  return (
    <ProfileFrame
      header={<StackHeader title={title} />}
      footer={<Button label={strings.common.save} isBusy={form.isPending} onPress={form.submitForm} />}>
      <ScrollContent>{children}</ScrollContent>
      {form.discardSheet}
    </ProfileFrame>
  );
}

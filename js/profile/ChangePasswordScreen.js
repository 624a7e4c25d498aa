import {passwordChangeSchema} from '../../functions/domain/account';
import {changePassword} from '../account/authentication';
import {PasswordField} from '../account/fields/PasswordField';
import {useStrings} from '../strings/LocalizationProvider';
import {Card} from '../ui/Card';
import {useShowToast} from '../ui/toast/ToastProvider';
import {ProfileForm} from './ProfileForm';
import {useProfileForm} from './useProfileForm';

export function ChangePasswordScreen() {
  const strings = useStrings();
  const showToast = useShowToast();
  const form = useProfileForm({
    schema: passwordChangeSchema,
    defaultValues: {password: '', newPassword: ''},
    fieldNamesByErrorCode: {'wrong-password': 'password', 'weak-password': 'newPassword'},
    async saveValues(services, passwords) {
      await changePassword(services, passwords);
      showToast(strings.profile.passwordChanged);
    },
  });
  const {control, getNextFieldProps, submitForm} = form;
  return (
    <ProfileForm form={form} title={strings.profile.changePassword}>
      <Card>
        <PasswordField
          control={control}
          label={strings.profile.currentPassword}
          {...getNextFieldProps('newPassword')}
        />
        <PasswordField
          control={control}
          name="newPassword"
          label={strings.profile.newPassword}
          isNew
          onSubmitEditing={submitForm}
        />
      </Card>
    </ProfileForm>
  );
}

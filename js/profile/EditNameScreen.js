import {userNameSchema} from '../../functions/domain/account';
import {useAccount} from '../account/AccountProvider';
import {DisplayNameField} from '../account/fields/DisplayNameField';
import {useStrings} from '../strings/LocalizationProvider';
import {Card} from '../ui/Card';
import {updateUser} from './profileActions';
import {ProfileForm} from './ProfileForm';
import {useProfileForm} from './useProfileForm';

export function EditNameScreen() {
  const strings = useStrings();
  const {user} = useAccount();
  const form = useProfileForm({
    schema: userNameSchema,
    defaultValues: {displayName: user.displayName},
    saveValues: (services, fields) => updateUser(services, {...fields, id: user.id}),
  });
  return (
    <ProfileForm form={form} title={strings.profile.editName}>
      <Card>
        <DisplayNameField
          control={form.control}
          hint={strings.profile.nameHint}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </Card>
    </ProfileForm>
  );
}

import {inviteRedemptionSchema} from '../../../functions/domain/account';
import {INVITE_CODE_VALID_DAYS} from '../../../functions/domain/limits';
import {useLiveQuery} from '../../services/queries/useLiveQuery';
import {useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {CodeField} from '../../ui/forms/CodeField';
import {Notice} from '../../ui/Notice';
import {getUserQuery} from '../accountQueries';
import {DisplayNameField} from '../fields/DisplayNameField';
import {useIdentity} from '../session/SessionProvider';
import {RegistrationForm} from './RegistrationForm';
import {useRegistrationForm} from './useRegistrationForm';

export function JoinLabScreen() {
  const strings = useStrings();
  const identity = useIdentity();
  const {data: removedEmployee} = useLiveQuery(identity && getUserQuery(identity.userId));
  const form = useRegistrationForm('redeemInviteCode', inviteRedemptionSchema, {
    code: '',
    displayName: removedEmployee?.displayName ?? '',
  });
  const {control, needsLogin, getNextFieldProps, submitForm} = form;

  return (
    <RegistrationForm form={form} title={strings.account.joinTitle} submitLabel={strings.account.join}>
      <Notice icon="account-group-outline" message={strings.account.joinMessage} />
      <Card>
        <CodeField
          control={control}
          name="code"
          label={strings.account.inviteCode}
          hint={strings.account.inviteCodeHint(INVITE_CODE_VALID_DAYS)}
          {...getNextFieldProps('displayName')}
        />
        <DisplayNameField
          control={control}
          {...(needsLogin ? getNextFieldProps('email') : {enterKeyHint: 'go', onSubmitEditing: submitForm})}
        />
      </Card>
    </RegistrationForm>
  );
}

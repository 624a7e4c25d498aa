import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {registrationSchema} from '../../../functions/domain/account';
import {getSide} from '../../../functions/domain/roles';
import {useStrings} from '../../strings/LocalizationProvider';
import {Card} from '../../ui/Card';
import {SectionHeader} from '../../ui/SectionHeader';
import {DisplayNameField} from '../fields/DisplayNameField';
import {OrganizationNameField} from '../fields/OrganizationNameField';
import {CurrencyField} from './CurrencyField';
import {getRegionDefaults} from './getRegionDefaults';
import {RegistrationForm} from './RegistrationForm';
import {RoleField} from './RoleField';
import {useRegistrationForm} from './useRegistrationForm';

export function RegisterScreen() {
  const strings = useStrings();
  const [regionDefaults] = useState(getRegionDefaults);
  const form = useRegistrationForm('registerAccount', registrationSchema, {
    role: 'dentist',
    displayName: '',
    organizationName: '',
    ...regionDefaults,
  });
  const {control, needsLogin, getNextFieldProps} = form;
  const side = getSide(useWatch({control, name: 'role'}));

  return (
    <RegistrationForm form={form} title={strings.account.register} submitLabel={strings.account.createAccount}>
      <SectionHeader title={strings.account.roleQuestion} />
      <RoleField control={control} />
      <SectionHeader title={strings.account.aboutYou} />
      <Card>
        <DisplayNameField control={control} {...getNextFieldProps('organizationName')} />
        <OrganizationNameField
          control={control}
          name="organizationName"
          side={side}
          {...(needsLogin && getNextFieldProps('email'))}
        />
        {side === 'lab' && <CurrencyField control={control} />}
      </Card>
    </RegistrationForm>
  );
}

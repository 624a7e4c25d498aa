// Hermes has no Intl.supportedValuesOf. This file holds only the names, without the package's offsets and cities.
import TIME_ZONES from '@vvo/tzdb/time-zones-names.json';
import {organizationSchema} from '../../functions/domain/account';
import {useAccount} from '../account/AccountProvider';
import {OrganizationNameField} from '../account/fields/OrganizationNameField';
import {useStrings} from '../strings/LocalizationProvider';
import {Card} from '../ui/Card';
import {SearchPickerField} from '../ui/forms/SearchPickerField';
import {TextField} from '../ui/forms/TextField';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';
import {describeTimeZone} from './describeTimeZone';
import {updateOrganization} from './profileActions';
import {ProfileForm} from './ProfileForm';
import {useProfileForm} from './useProfileForm';

export function EditOrganizationScreen() {
  const strings = useStrings();
  const {organization, side} = useAccount();
  const form = useProfileForm({
    schema: organizationSchema,
    defaultValues: organization,
    saveValues: (services, fields) => updateOrganization(services, {...fields, id: organization.id}),
  });
  const {control, getNextFieldProps} = form;
  return (
    <ProfileForm form={form} title={strings.profile.details}>
      <Card>
        <OrganizationNameField control={control} name="name" side={side} {...getNextFieldProps('address')} />
        <TextField
          control={control}
          name="address"
          label={strings.profile.address}
          autoComplete="street-address"
          multiline
        />
        <TextField
          control={control}
          name="phone"
          label={strings.profile.phone}
          inputMode="tel"
          autoComplete="tel"
          {...getNextFieldProps('licenseNumber')}
        />
        <TextField
          control={control}
          name="licenseNumber"
          label={strings.profile.licenseNumber}
          hint={strings.profile.detailsHint}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      <Card>
        <SearchPickerField
          control={control}
          name="timeZone"
          label={strings.profile.timeZone}
          hint={strings.profile.timeZoneHints[side]}
          searchLabel={strings.profile.searchTimeZones}
          values={TIME_ZONES}
          describeValue={describeTimeZone}
        />
      </Card>
      {side === 'lab' && (
        <RowGroup>
          <ListRow
            overline={strings.account.currency}
            title={organization.currency}
            subtitle={strings.profile.fixedCurrency}
          />
        </RowGroup>
      )}
    </ProfileForm>
  );
}

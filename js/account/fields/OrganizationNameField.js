import {useStrings} from '../../strings/LocalizationProvider';
import {TextField} from '../../ui/forms/TextField';

export function OrganizationNameField({side, ...fieldProps}) {
  return (
    <TextField
      label={useStrings().account.organizationNames[side]}
      autoCapitalize="words"
      textContentType="organizationName"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

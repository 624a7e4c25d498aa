import {useStrings} from '../../strings/LocalizationProvider';
import {TextField} from '../../ui/forms/TextField';

export function DisplayNameField(fieldProps) {
  return (
    <TextField
      name="displayName"
      label={useStrings().account.displayName}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

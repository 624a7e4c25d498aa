import {useStrings} from '../../strings/LocalizationProvider';
import {TextField} from '../../ui/forms/TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label={useStrings().account.email}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput} from 'react-native-paper';
import {MIN_PASSWORD_LENGTH} from '../../../functions/domain/limits';
import {useStrings} from '../../strings/LocalizationProvider';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {TextField} from '../../ui/forms/TextField';
import {Icon} from '../../ui/Icon';

const renderShowIcon = () => <Icon name="eye-outline" size={24} />;
const renderHideIcon = () => <Icon name="eye-off-outline" size={24} />;

/** isNew states the minimum length, and makes password managers suggest a password instead of filling one. */
export function PasswordField({isNew, ...fieldProps}) {
  const strings = useStrings();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      name="password"
      label={strings.account.password}
      hint={isNew && strings.account.passwordHint(MIN_PASSWORD_LENGTH)}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      enterKeyHint="go"
      right={
        <TextInput.Icon
          icon={isVisible ? renderHideIcon : renderShowIcon}
          accessibilityLabel={isVisible ? strings.account.hidePassword : strings.account.showPassword}
          forceTextInputFocus={false}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({toggle: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0}});

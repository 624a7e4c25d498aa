import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {signInSchema} from '../../functions/domain/account';
import {useStrings} from '../strings/LocalizationProvider';
import {MIN_TOUCH_SIZE} from '../theme/metrics';
import {useMinTextWidthStyle} from '../theme/useMinTextWidthStyle';
import {Button} from '../ui/Button';
import {FieldError} from '../ui/forms/FieldError';
import {useSchemaForm} from '../ui/forms/useSchemaForm';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {useAction} from '../ui/useAction';
import {signIn} from './authentication';
import {BrandScreen} from './BrandScreen';
import {EmailField} from './fields/EmailField';
import {PasswordField} from './fields/PasswordField';
import {PasswordResetSheet} from './PasswordResetSheet';

export function SignInScreen({navigation}) {
  const strings = useStrings();
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const form = useSchemaForm(signInSchema, {email: '', password: ''});
  const signInAction = useAction(signIn, {handleError: showRefusal});
  const submitForm = form.createSubmitHandler(signInAction.run);
  const refusalStyle = useMinTextWidthStyle(120);
  const refusalCode = form.formState.errors.root?.message;
  const fieldProps = {control: form.control, onChange: () => refusalCode && form.clearErrors('root')};

  function showRefusal({errorCode, isTransient}) {
    if (!isTransient) {
      form.setError('root', {message: errorCode});
    }
    return !isTransient;
  }

  return (
    <BrandScreen title={strings.account.signIn}>
      <EmailField {...fieldProps} {...form.getNextFieldProps('password')} />
      <Column>
        <PasswordField {...fieldProps} {...(refusalCode && {error: true})} onSubmitEditing={submitForm} />
        <Row isWrapping style={styles.passwordFooter}>
          <Column style={refusalStyle}>
            <FieldError validationCode={refusalCode} />
          </Column>
          <Touchable onPress={() => setIsResettingPassword(true)} style={styles.resetLink}>
            <Text variant="captionStrong" color="primary">
              {strings.account.forgotPassword}
            </Text>
          </Touchable>
        </Row>
        <Button label={strings.account.signIn} isBusy={signInAction.isPending} onPress={submitForm} />
      </Column>
      <Button label={strings.account.register} variant="tonal" onPress={() => navigation.navigate('Register')} />
      <Button label={strings.account.joinWithCode} variant="text" onPress={() => navigation.navigate('JoinLab')} />
      {isResettingPassword && (
        <PasswordResetSheet initialEmail={form.getValues('email')} onClose={() => setIsResettingPassword(false)} />
      )}
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  passwordFooter: {justifyContent: 'flex-end', rowGap: 0},
  resetLink: {minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center'},
});

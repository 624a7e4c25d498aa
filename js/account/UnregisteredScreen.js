import {DeleteAccountButton} from '../profile/deletion/DeleteAccountButton';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {BrandScreen} from './BrandScreen';
import {SignedInFooter} from './SignedInFooter';

/** Resumes a registration that created the login but no practice or lab. */
export function UnregisteredScreen({navigation}) {
  const strings = useStrings();
  const {title, message, action} = strings.account.unregistered;
  return (
    <BrandScreen title={title}>
      <Column gap={20}>
        <Text color="onSurfaceVariant">{message}</Text>
        <Button label={action} onPress={() => navigation.navigate('Register')} />
      </Column>
      <Button label={strings.account.joinWithCode} variant="tonal" onPress={() => navigation.navigate('JoinLab')} />
      <SignedInFooter />
      <DeleteAccountButton />
    </BrandScreen>
  );
}

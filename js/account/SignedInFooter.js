import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {signOut} from './authentication';
import {useIdentity} from './session/SessionProvider';

/** Names the login of a user who has no practice or lab, and signs it out. */
export function SignedInFooter() {
  const strings = useStrings();
  const services = useServices();
  const {email} = useIdentity();
  return (
    <Column>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {strings.account.signedInAs(email)}
      </Text>
      <Button label={strings.account.signOut} variant="text" onPress={() => signOut(services)} />
    </Column>
  );
}

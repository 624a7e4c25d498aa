import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {useMinTextWidthStyle} from '../theme/useMinTextWidthStyle';
import {Button} from '../ui/Button';
import {Column, Row} from '../ui/Layout';
import {Text} from '../ui/Text';
import {signOut} from './authentication';
import {useIdentity} from './session/SessionProvider';

/** Names the login of a user who has no practice or lab, and signs it out. */
export function SignedInFooter() {
  const strings = useStrings();
  const services = useServices();
  const {email} = useIdentity();
  const textStyle = useMinTextWidthStyle(180);
  return (
    <Row isWrapping>
      <Column style={textStyle}>
        <Text variant="caption" color="onSurfaceVariant">
          {strings.account.signedInAs(email)}
        </Text>
      </Column>
      <Button label={strings.account.signOut} variant="text" onPress={() => signOut(services)} />
    </Row>
  );
}

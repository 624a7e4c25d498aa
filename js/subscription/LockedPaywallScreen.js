import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../account/AccountProvider';
import {useConfirmedSignOut} from '../account/useConfirmedSignOut';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Row} from '../ui/Layout';
import {Paywall} from './Paywall';
import {ReadOnlyAccessContext} from './ReadOnlyAccessContext';
import {RestoreButton} from './RestoreButton';

/** The first screen of an account that starts without an active subscription. */
export function LockedPaywallScreen({navigation}) {
  const strings = useStrings();
  const {subscriptionState} = useAccount();
  const openReadOnly = useContext(ReadOnlyAccessContext);
  const {requestSignOut, signOutSheet} = useConfirmedSignOut();
  return (
    <Paywall>
      {subscriptionState === 'lapsed' && (
        <Button label={strings.subscription.continueReadOnly} variant="tonal" onPress={openReadOnly} />
      )}
      <Row gap={0} isWrapping style={styles.links}>
        <RestoreButton variant="text" style={styles.link} />
        <Button
          label={strings.profile.title}
          variant="text"
          style={styles.link}
          onPress={() => navigation.navigate('Profile')}
        />
        <Button label={strings.account.signOut} variant="text" style={styles.link} onPress={requestSignOut} />
      </Row>
      {signOutSheet}
    </Paywall>
  );
}

const styles = StyleSheet.create({links: {justifyContent: 'center'}, link: {paddingHorizontal: 12}});

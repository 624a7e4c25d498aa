import {useEffect} from 'react';
import {deleteOutbox} from '../outbox/deleteOutbox';
import {DeleteAccountButton} from '../profile/deletion/DeleteAccountButton';
import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {BrandScreen} from './BrandScreen';
import {useIdentity} from './session/SessionProvider';
import {SignedInFooter} from './SignedInFooter';

export function RemovedEmployeeScreen({navigation}) {
  const {title, message, action} = useStrings().account.removed;
  const {storage} = useServices();
  const {userId} = useIdentity();

  // Unsent messages and photos belong to the lab's cases. A failed deletion is repeated at the next start.
  useEffect(() => {
    Promise.allSettled([deleteOutbox(storage, userId)]);
  }, [storage, userId]);

  return (
    <BrandScreen title={title}>
      <Column gap={20}>
        <Text color="onSurfaceVariant">{message}</Text>
        <Button label={action} onPress={() => navigation.navigate('JoinLab')} />
      </Column>
      <SignedInFooter />
      <DeleteAccountButton />
    </BrandScreen>
  );
}

import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {Column} from '../ui/Layout';
import {Text} from '../ui/Text';
import {BrandScreen} from './BrandScreen';
import {SignedInFooter} from './SignedInFooter';

export function RemovedEmployeeScreen({navigation}) {
  const {title, message, action} = useStrings().account.removed;
  return (
    <BrandScreen title={title}>
      <Column gap={20}>
        <Text color="onSurfaceVariant">{message}</Text>
        <Button label={action} onPress={() => navigation.navigate('JoinLab')} />
      </Column>
      <SignedInFooter />
    </BrandScreen>
  );
}

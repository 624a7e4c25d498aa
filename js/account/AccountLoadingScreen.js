import {useServices} from '../services/ServicesProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {TabHeader} from '../ui/screen/TabHeader';
import {signOut} from './authentication';

/** Shown until the account's documents are known, which needs a connection only on the first start after sign-in. */
export function AccountLoadingScreen({documentsQuery}) {
  const strings = useStrings();
  const services = useServices();
  const header = (
    <TabHeader title={strings.common.appName}>
      <Button label={strings.account.signOut} variant="text" onPress={() => signOut(services)} />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <QueryState query={documentsQuery} />
    </Screen>
  );
}

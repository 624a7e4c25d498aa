import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Screen} from '../ui/screen/Screen';
import {TabHeader} from '../ui/screen/TabHeader';

export function HomeScreen() {
  const strings = useStrings();
  const {organization} = useAccount();
  return <Screen header={<TabHeader overline={organization.name} title={strings.home.tab} />} />;
}

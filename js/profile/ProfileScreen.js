import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {TabHeader} from '../ui/screen/TabHeader';
import {ProfileContent} from './ProfileContent';

export function ProfileScreen() {
  const strings = useStrings();
  const {organization} = useAccount();
  return (
    <Screen header={<TabHeader overline={organization.name} title={strings.profile.title} />}>
      <ProfileContent />
    </Screen>
  );
}

/** Profile pushed over the Paywall, where there are no tabs. */
export function LockedProfileScreen() {
  const strings = useStrings();
  return (
    <Screen header={<StackHeader title={strings.profile.title} />}>
      <ProfileContent />
    </Screen>
  );
}

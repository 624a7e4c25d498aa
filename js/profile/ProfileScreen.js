import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {StackHeader} from '../ui/screen/StackHeader';
import {TabHeader} from '../ui/screen/TabHeader';
import {ProfileContent} from './ProfileContent';
import {ProfileFrame} from './ProfileFrame';

export function ProfileScreen() {
  const strings = useStrings();
  const {organization} = useAccount();
  return (
    <ProfileFrame header={<TabHeader overline={organization.name} title={strings.profile.title} />}>
      <ProfileContent />
    </ProfileFrame>
  );
}

/** Profile pushed over the Paywall, where there are no tabs. */
export function LockedProfileScreen() {
  const strings = useStrings();
  return (
    <ProfileFrame header={<StackHeader title={strings.profile.title} />}>
      <ProfileContent />
    </ProfileFrame>
  );
}

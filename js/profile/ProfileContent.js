import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../account/AccountProvider';
import {useConfirmedSignOut} from '../account/useConfirmedSignOut';
import {useStrings} from '../strings/LocalizationProvider';
import {Avatar} from '../ui/Avatar';
import {Button} from '../ui/Button';
import {ListRow} from '../ui/lists/ListRow';
import {RowGroup} from '../ui/lists/RowGroup';
import {ScrollContent} from '../ui/screen/ScrollContent';
import {SectionHeader} from '../ui/SectionHeader';
import {DiagnosticsRow} from './DiagnosticsRow';
import {OrganizationRow} from './OrganizationRow';
import {PlanCard} from './PlanCard';
import {Preferences} from './Preferences';

export function ProfileContent() {
  const navigation = useNavigation();
  const strings = useStrings();
  const {user} = useAccount();
  const {requestSignOut, signOutSheet} = useConfirmedSignOut();
  return (
    <ScrollContent>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          overline={strings.account.roles[user.role]}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('EditName')}
        />
      </RowGroup>
      <RowGroup>
        <OrganizationRow />
      </RowGroup>
      <SectionHeader title={strings.subscription.title} />
      <PlanCard />
      <SectionHeader title={strings.profile.preferences} />
      <Preferences />
      <SectionHeader title={strings.profile.account} />
      <RowGroup>
        <ListRow
          icon="lock-outline"
          title={strings.profile.changePassword}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <DiagnosticsRow />
        <ListRow icon="logout" title={strings.account.signOut} hasChevron={false} onPress={requestSignOut} />
      </RowGroup>
      <Button
        label={strings.profile.deleteAccount}
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      {signOutSheet}
    </ScrollContent>
  );
}

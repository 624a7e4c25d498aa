import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../account/AccountProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {ListRow} from '../ui/lists/ListRow';

export function OrganizationRow() {
  const navigation = useNavigation();
  const strings = useStrings();
  const {userId, organization} = useAccount();
  const isOwner = organization.ownerId === userId;
  return (
    <ListRow
      icon={organization.kind === 'lab' ? 'flask-outline' : 'office-building-outline'}
      title={organization.name}
      subtitle={organization.address || (isOwner && strings.profile.addDetails)}
      onPress={isOwner ? () => navigation.navigate('EditOrganization') : undefined}
    />
  );
}

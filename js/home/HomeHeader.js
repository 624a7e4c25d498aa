import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useAccount} from '../account/AccountProvider';
import {NotificationBell} from '../notifications/NotificationBell';
import {useStrings} from '../strings/LocalizationProvider';
import {IconButton} from '../ui/IconButton';
import {TabHeader} from '../ui/screen/TabHeader';

export const HomeHeader = memo(function HomeHeader() {
  const navigation = useNavigation();
  const strings = useStrings();
  const {organization, role} = useAccount();
  return (
    <TabHeader overline={organization.name} title={strings.home.titles[role]}>
      <IconButton
        icon="calendar-month-outline"
        variant="surface"
        label={strings.calendar.title}
        onPress={() => navigation.navigate('Calendar')}
      />
      <NotificationBell />
    </TabHeader>
  );
});

import {useNavigation} from '@react-navigation/native';
import {useStrings} from '../strings/LocalizationProvider';
import {IconButton} from '../ui/IconButton';
import {joinDetails} from '../utilities/joinDetails';
import {useUnreadNotificationCount} from './useUnreadNotificationCount';

export function NotificationBell() {
  const navigation = useNavigation();
  const strings = useStrings();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell-outline"
      variant="surface"
      label={joinDetails(
        strings.notifications.title,
        unreadCount > 0 && strings.notifications.unreadCount(unreadCount),
      )}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

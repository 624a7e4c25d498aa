import {useNavigation} from '@react-navigation/native';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {Button} from '../../ui/Button';
import {getUnreadCount} from '../getUnreadCount';

/** It stays enabled after a lapse, because the thread remains readable. */
export function ChatButton({labCase, icon}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const unreadCount = getUnreadCount(labCase, useAccount().side);
  const label = strings.caseDetail.chat;
  return (
    <Button
      label={label}
      aria-label={unreadCount > 0 ? `${label}, ${strings.cases.unreadMessageCount(unreadCount)}` : label}
      icon={icon}
      variant="tonal"
      isCompact
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Chat', {caseId: labCase.id})}
    />
  );
}

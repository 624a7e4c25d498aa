import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useAccount} from '../../account/AccountProvider';
import {useStrings} from '../../strings/LocalizationProvider';
import {CollapsibleButton} from '../../ui/CollapsibleButton';
import {getUnreadCount} from '../getUnreadCount';

/** It stays enabled after a lapse, because the thread remains readable. */
export const ChatButton = memo(function ChatButton({labCase, icon}) {
  const navigation = useNavigation();
  const strings = useStrings();
  const unreadCount = getUnreadCount(labCase, useAccount().side);
  const label = strings.caseDetail.chat;
  return (
    <CollapsibleButton
      label={label}
      aria-label={unreadCount > 0 ? `${label}, ${strings.cases.unreadMessageCount(unreadCount)}` : label}
      icon={icon}
      collapsedIcon="message-outline"
      variant="tonal"
      isCompact
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Chat', {caseId: labCase.id})}
    />
  );
});

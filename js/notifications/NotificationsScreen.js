import {useCallback} from 'react';
import {useAccount} from '../account/AccountProvider';
import {usePagedQuery} from '../services/queries/usePagedQuery';
import {useStrings} from '../strings/LocalizationProvider';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {GroupedList} from '../ui/lists/GroupedList';
import {QueryState} from '../ui/QueryState';
import {Screen} from '../ui/screen/Screen';
import {StackHeader} from '../ui/screen/StackHeader';
import {useAction} from '../ui/useAction';
import {markAllNotificationsRead} from './notificationActions';
import {getNotificationsQuery} from './notificationQueries';
import {NotificationRow} from './NotificationRow';
import {useOpenNotification} from './useOpenNotification';
import {useUnreadNotificationCount} from './useUnreadNotificationCount';

function NotificationList({notifications, pagedQuery}) {
  const openNotification = useOpenNotification();
  const renderRow = useCallback(
    notification => <NotificationRow notification={notification} onPress={openNotification} />,
    [openNotification],
  );

  return <GroupedList data={notifications} pagedQuery={pagedQuery} renderRow={renderRow} />;
}

export function NotificationsScreen() {
  const strings = useStrings();
  const {userId} = useAccount();
  const notificationsQuery = usePagedQuery(getNotificationsQuery(userId));
  const unreadCount = useUnreadNotificationCount();
  const markAllAction = useAction(markAllNotificationsRead);
  const hasUnread = unreadCount > 0;

  const markAllButton = (
    <Button
      label={strings.notifications.markAllRead}
      icon="check-all"
      variant="tonal"
      isBusy={markAllAction.isPending}
      onPress={() => markAllAction.run(userId)}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={strings.notifications.title}
          subtitle={hasUnread && strings.notifications.unreadCount(unreadCount)}
        />
      }
      footer={hasUnread && markAllButton}>
      <QueryState query={notificationsQuery}>
        {notifications =>
          notifications.length > 0 ? (
            <NotificationList notifications={notifications} pagedQuery={notificationsQuery} />
          ) : (
            <EmptyState icon="bell-outline" {...strings.notifications.empty} />
          )
        }
      </QueryState>
    </Screen>
  );
}

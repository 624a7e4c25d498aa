import {useCallback, useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {getUnreadNotificationsQuery} from './notificationQueries';

/** Returns {notification, dismiss}. notification is the newest unread one that arrived since the start, or null. */
export function useIncomingNotification() {
  const {userId} = useAccount();
  const {data: notifications} = useLiveQuery(getUnreadNotificationsQuery(userId));
  const latestNotification = notifications?.[0];
  const latestCreatedAt = latestNotification?.createdAt ?? 0;
  // The baseline is a server time, because the device's clock may be wrong.
  const [dismissedCreatedAt, setDismissedCreatedAt] = useState(null);
  if (notifications && dismissedCreatedAt === null) {
    setDismissedCreatedAt(latestCreatedAt);
  }

  const dismiss = useCallback(() => setDismissedCreatedAt(latestCreatedAt), [latestCreatedAt]);
  const isIncoming = dismissedCreatedAt !== null && latestCreatedAt > dismissedCreatedAt;
  return {notification: isIncoming ? latestNotification : null, dismiss};
}

import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useAccount} from '../account/AccountProvider';
import {useIsOnline} from '../services/ConnectivityProvider';
import {fetchCount} from '../services/queries/fetchQuery';
import {useLiveQuery} from '../services/queries/useLiveQuery';
import {useServices} from '../services/ServicesProvider';
import {getUnreadNotificationsQuery, UNREAD_LISTENER_LIMIT} from './notificationQueries';

export const UNREAD_COUNT_QUERY_KEY = ['unreadNotificationCount'];

// Firestore bills one read for a count of up to 1,000 documents.
const COUNT_LIMIT = 1000;

/** Listens to the newest unread notifications only. When there may be more, the server counts them after each change. */
export function useUnreadNotificationCount() {
  const {firebase} = useServices();
  const {userId} = useAccount();
  const isOnline = useIsOnline();
  const {data: newestUnread = []} = useLiveQuery(getUnreadNotificationsQuery(userId));
  const isTruncated = newestUnread.length === UNREAD_LISTENER_LIMIT;
  const {data: serverCount = UNREAD_LISTENER_LIMIT} = useQuery({
    queryKey: [...UNREAD_COUNT_QUERY_KEY, newestUnread.map(({id}) => id)],
    queryFn: () => fetchCount(firebase, getUnreadNotificationsQuery(userId, COUNT_LIMIT)),
    enabled: isTruncated && isOnline,
    placeholderData: keepPreviousData,
  });
  return isTruncated ? serverCount : newestUnread.length;
}

import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useAccount} from '../account/AccountProvider';
import {useServices} from '../services/ServicesProvider';
import {markNotificationsRead} from './notificationActions';
import {UNREAD_COUNT_QUERY_KEY} from './useUnreadNotificationCount';

/** Returns a function that opens a notification's case and marks the notification read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const services = useServices();
  const {userId} = useAccount();
  // A failed write only leaves the notification unread, so no error interrupts the opened case.
  const {mutate: markRead} = useMutation({
    mutationFn: notification => markNotificationsRead(services, userId, [notification]),
    onSuccess: () => queryClient.invalidateQueries({queryKey: UNREAD_COUNT_QUERY_KEY}),
  });

  return useCallback(
    notification => {
      navigation.navigate('CaseDetail', {caseId: notification.caseId});
      if (notification.readAt === null) {
        markRead(notification);
      }
    },
    [navigation, markRead],
  );
}

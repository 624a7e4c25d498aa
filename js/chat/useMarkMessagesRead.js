import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useAccount} from '../account/AccountProvider';
import {getUnreadCount} from '../cases/getUnreadCount';
import {callFunction} from '../services/callFunction';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useServices} from '../services/ServicesProvider';
import {subscribeToAppState} from '../utilities/appStateEvents';

const HIDDEN_APP_STATES = ['background', 'inactive'];
const RETRY_INTERVAL_MS = 5000;

function useIsScreenVisible() {
  const isAppHidden = useSyncExternalStore(subscribeToAppState, () =>
    HIDDEN_APP_STATES.includes(AppState.currentState),
  );
  return useIsFocused() && !isAppHidden;
}

/** Has the server mark the other side's messages as read while the thread is visible. messages is newest first. */
export function useMarkMessagesRead(labCase, messages) {
  const {firebase} = useServices();
  const {side, isReadOnly} = useAccount();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const incomingMessages = messages.filter(message => message.senderSide !== side);
  // The count arrives later than a message, but it also covers the pages that are not loaded.
  const hasUnread = incomingMessages.some(message => !message.readAt) || getUnreadCount(labCase, side) > 0;

  // The callable is idempotent, so it runs as a query: once per incoming message, and again after a transient failure.
  useQuery({
    queryKey: ['markMessagesRead', labCase.id, incomingMessages[0]?.id],
    queryFn: () => callFunction(firebase, 'markMessagesRead', {caseId: labCase.id}),
    enabled: messages.length > 0 && hasUnread && isVisible && isOnline && !isReadOnly,
    // Unlike retry, refetchInterval stops when the thread is hidden.
    retry: false,
    refetchInterval: query => (query.state.error?.isTransient ? RETRY_INTERVAL_MS : false),
    gcTime: 0,
  });
}

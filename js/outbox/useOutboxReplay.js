import {useEffect} from 'react';
import {useIsOnline} from '../services/ConnectivityProvider';
import {useStrings} from '../strings/LocalizationProvider';
import {useShowToast} from '../ui/toast/ToastProvider';
import {subscribeToForeground} from '../utilities/appStateEvents';

function countRecoveredDrafts({queue}) {
  return queue.notices.filter(notice => notice.state === 'recovered').length;
}

function useRecoveryToast(store) {
  const strings = useStrings();
  const showToast = useShowToast();
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (countRecoveredDrafts(state) > countRecoveredDrafts(previousState)) {
          showToast(strings.outbox.recovered);
        }
      }),
    [store, showToast, strings],
  );
}

/** Replays the loaded outbox while the device is online and isPaused is false. */
export function useOutboxReplay(outbox, user, isPaused) {
  const isOnline = useIsOnline();

  useRecoveryToast(outbox.store);
  useEffect(() => outbox.start(), [outbox]);
  useEffect(() => outbox.setConditions({user, isPaused: isPaused || !isOnline}), [outbox, user, isPaused, isOnline]);
  useEffect(() => subscribeToForeground(outbox.restartQueues), [outbox]);
}

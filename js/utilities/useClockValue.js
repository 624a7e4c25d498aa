import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getLocalDate} from '../../functions/domain/dates';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

/** Returns selectValue(Date.now()), which must be a primitive, and re-renders when time changes it. */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(Date.now()));
}

/** Returns today's YYYY-MM-DD in timeZone. Call it once per screen, not once per row. */
export function useToday(timeZone) {
  return useClockValue(now => getLocalDate(now, timeZone));
}

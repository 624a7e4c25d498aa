import {useSyncExternalStore} from 'react';
import {getLocalDate} from '../../functions/domain/dates';
import {subscribeToAppState} from './appStateEvents';

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  // Timers are suspended while the app is in the background.
  const unsubscribeFromAppState = subscribeToAppState(onTick);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromAppState();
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

import {useMemo} from 'react';
import {getLocalDate} from '../../functions/domain/dates';
import {useAccount} from '../account/AccountProvider';
import {resolveTimeZone} from '../utilities/resolveTimeZone';
import {useClockValue} from '../utilities/useClockValue';

// Every UTC offset is a multiple of 15 minutes, so no time zone changes its date inside this interval.
const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Returns getLabToday(labCase): today's date at the case's lab, or at the practice for a draft. */
export function useGetLabToday() {
  const {side, timeZone: ownTimeZone} = useAccount();
  const intervalStart = useClockValue(now => now - (now % QUARTER_HOUR_MS));
  return useMemo(() => {
    const datesByTimeZone = {};
    return ({labTimeZone = ownTimeZone}) => {
      // A case's labTimeZone follows a change of the lab's only at its next status change.
      const timeZone = side === 'lab' ? ownTimeZone : labTimeZone;
      return (datesByTimeZone[timeZone] ??= getLocalDate(intervalStart, resolveTimeZone(timeZone)));
    };
  }, [intervalStart, side, ownTimeZone]);
}

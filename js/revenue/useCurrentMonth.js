import {getMonthKey} from '../../functions/domain/dates';
import {useAccount} from '../account/AccountProvider';
import {useClockValue} from '../utilities/useClockValue';

/** Returns the current YYYY-MM in the lab's time zone. */
export function useCurrentMonth() {
  const {timeZone} = useAccount();
  return useClockValue(now => getMonthKey(now, timeZone));
}

import {getCurrencies, getTimeZone} from 'react-native-localize';
import {isTimeZone} from '../../../functions/domain/dates';
import {CURRENCIES} from '../../../functions/domain/money';

/** Returns the device's currency and timeZone, replacing values that registrationSchema would reject. */
export function getRegionDefaults() {
  const timeZone = getTimeZone();
  return {
    currency: getCurrencies().find(currency => CURRENCIES.includes(currency)) ?? 'USD',
    timeZone: isTimeZone(timeZone) ? timeZone : 'UTC',
  };
}

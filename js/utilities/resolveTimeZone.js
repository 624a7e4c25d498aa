import {getTimeZone} from 'react-native-localize';
import {isTimeZone} from '../../functions/domain/dates';

/** Hermes knows only the operating system's zones, and an old one lacks renamed zones such as Europe/Kyiv. */
export function resolveTimeZone(timeZone) {
  return isTimeZone(timeZone) ? timeZone : getTimeZone();
}

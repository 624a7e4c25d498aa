import dayjs from 'dayjs';
import {addDays, getLocalDate} from '../../functions/domain/dates.js';

/** Seeded organizations use this machine's time zone, so that "due tomorrow" holds for whoever runs the seed. */
export const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const TODAY = getLocalDate(Date.now(), TIME_ZONE);

export function getDateInDays(dayCount) {
  return addDays(TODAY, dayCount);
}

/** Returns the instant of time (HH:mm) on date (YYYY-MM-DD). */
export function getInstant(date, time) {
  return dayjs(`${date} ${time}`).toDate();
}

export function getDaysAgo(dayCount, time = '09:00') {
  return getInstant(getDateInDays(-dayCount), time);
}

export function getMinutesAgo(minuteCount) {
  return dayjs().subtract(minuteCount, 'minute').toDate();
}

import dayjs from 'dayjs';
import memoize from 'lodash.memoize';

export const DAY_MS = 24 * 60 * 60 * 1000;

const DATE_FORMAT = 'YYYY-MM-DD';
const WEEKEND_DAY_INDEXES = [0, 6];

function createDateFormat(timeZone) {
  return new Intl.DateTimeFormat('en-US', {timeZone, year: 'numeric', month: '2-digit', day: '2-digit'});
}

// Constructing an Intl formatter takes far longer than using it.
const getDateFormat = memoize(createDateFormat);

/** Returns the YYYY-MM-DD date in timeZone at instant (a Date, epoch milliseconds or an ISO string). */
export function getLocalDate(instant, timeZone) {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the YYYY-MM month in timeZone at instant. */
export function getMonthKey(instant, timeZone) {
  return getLocalDate(instant, timeZone).slice(0, 7);
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addWorkingDays(date, workingDayCount) {
  let result = dayjs(date);
  let remainingCount = workingDayCount;
  while (remainingCount > 0) {
    result = result.add(1, 'day');
    if (!WEEKEND_DAY_INDEXES.includes(result.day())) {
      remainingCount -= 1;
    }
  }
  return result.format(DATE_FORMAT);
}

export function addMonths(monthKey, monthCount) {
  return dayjs(`${monthKey}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Lists monthCount consecutive YYYY-MM months, oldest first, that end with lastMonth. */
export function listMonths(lastMonth, monthCount) {
  return Array.from({length: monthCount}, (_, index) => addMonths(lastMonth, index + 1 - monthCount));
}

/** Returns the calendar days from startDate to endDate, negative when endDate is earlier. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function isTimeZone(timeZone) {
  try {
    createDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

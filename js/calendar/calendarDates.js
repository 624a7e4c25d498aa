import dayjs from 'dayjs';
import {getEffectiveDueDate, OPEN_STATUSES} from '../../functions/domain/caseStatus';
import {addDays} from '../../functions/domain/dates';
import {sortByUrgency} from '../cases/dueDates';

export const DAYS_PER_WEEK = 7;

const MONDAY_INDEX = 1;

/** Returns the dates from Monday to Sunday of the week that contains date. */
export function getWeekDates(date) {
  const daysSinceMonday = (dayjs(date).day() - MONDAY_INDEX + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({length: DAYS_PER_WEEK}, (_, index) => addDays(date, index - daysSinceMonday));
}

/** Groups the open cases by the date that the lab works to. The keys are in ascending order. */
export function groupByDueDate(cases) {
  const casesByDate = {};
  for (const labCase of sortByUrgency(cases.filter(({status}) => OPEN_STATUSES.includes(status)))) {
    const dueDate = getEffectiveDueDate(labCase);
    casesByDate[dueDate] ??= [];
    casesByDate[dueDate].push(labCase);
  }
  return casesByDate;
}

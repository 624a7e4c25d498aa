import {getEffectiveDueDate, OPEN_STATUSES} from '../../functions/domain/caseStatus';
import {countDaysBetween} from '../../functions/domain/dates';

const DUE_SOON_DAY_COUNT = 2;

export function countDaysUntilDue(labCase, today) {
  return countDaysBetween(today, getEffectiveDueDate(labCase));
}

export function isOverdue(labCase, today) {
  return OPEN_STATUSES.includes(labCase.status) && countDaysUntilDue(labCase, today) < 0;
}

export function isDueSoon(labCase, today) {
  const dayCount = countDaysUntilDue(labCase, today);
  return OPEN_STATUSES.includes(labCase.status) && dayCount >= 0 && dayCount <= DUE_SOON_DAY_COUNT;
}

/** Sorts sent cases by the date that the lab works to, and then in the order in which they were sent. */
export function sortByUrgency(cases) {
  return [...cases].sort(
    (first, second) =>
      countDaysBetween(getEffectiveDueDate(second), getEffectiveDueDate(first)) || first.sentAt - second.sentAt,
  );
}

import {getLocalDate, getMonthKey} from '../domain/dates.js';

/** Builds the amounts that a completed or cancelled case adds to its lab's monthlyStats document. */
export function buildStatsContribution(closedCase, casePrice) {
  const {status, practiceId, practiceName, labTimeZone, dueDate, remakeOf, sentAt, closedAt} = closedCase;
  const month = getMonthKey(closedAt, labTimeZone);
  if (status === 'cancelled') {
    return {month, cancelledCount: 1};
  }
  const revenue = casePrice.totalPrice;
  return {
    month,
    revenue,
    practices: {[practiceId]: {name: practiceName, revenue, completedCount: 1}},
    completedCount: 1,
    turnaroundMsSum: closedAt - sentAt,
    ...(getLocalDate(closedAt, labTimeZone) <= dueDate && {onTimeCount: 1}),
    ...(remakeOf && {remakeCount: 1, remakeReasons: {[remakeOf.reason]: 1}}),
  };
}

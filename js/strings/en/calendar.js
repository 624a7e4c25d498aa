export const calendar = {
  title: 'Due dates',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  day: 'Day',
  caseCount: count => (count === 1 ? '1 case' : `${count} cases`),
  emptyTitle: 'Nothing due',
  emptyMessage: date => `No open case is due on ${date}.`,
  nextDue: date => `Next due: ${date}`,
};

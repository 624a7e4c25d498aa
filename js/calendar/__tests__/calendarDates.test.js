import {getWeekDates, groupByDueDate} from '../calendarDates';

it.each([
  ['2027-01-04', '2027-01-04', '2027-01-10'],
  ['2027-01-10', '2027-01-04', '2027-01-10'],
  ['2027-01-01', '2026-12-28', '2027-01-03'],
])('puts %s in the week from %s to %s', (date, monday, sunday) => {
  const weekDates = getWeekDates(date);

  expect([weekDates[0], weekDates.at(-1)]).toEqual([monday, sunday]);
});

it('groups a delayed case under its proposed date', () => {
  const labCase = {status: 'delayed', dueDate: '2027-01-18', proposedDueDate: '2027-01-22'};

  expect(groupByDueDate([labCase])).toEqual({'2027-01-22': [labCase]});
});

it('omits drafts', () => {
  expect(groupByDueDate([{status: 'draft', dueDate: '2027-01-18'}])).toEqual({});
});

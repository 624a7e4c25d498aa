import {createLocalization} from '../../strings/localization';
import {getDueLabel} from '../dueLabel';

const TODAY = '2027-01-08';
const {strings, formatters} = createLocalization('en');

beforeAll(() => jest.useFakeTimers({now: new Date(TODAY)}));
afterAll(() => jest.useRealTimers());

it.each([
  [{status: 'sent', dueDate: '2027-01-11'}, 'Due Jan 11', 'onSurfaceVariant'],
  [{status: 'accepted', dueDate: '2027-01-10'}, 'Due Jan 10', 'warning'],
  [{status: 'accepted', dueDate: '2027-01-09'}, 'Due tomorrow', 'warning'],
  [{status: 'accepted', dueDate: TODAY}, 'Due today', 'warning'],
  [{status: 'accepted', dueDate: '2027-01-07'}, '1 day overdue', 'danger'],
  [{status: 'delayed', dueDate: '2027-01-04', proposedDueDate: '2027-01-22'}, 'Jan 4 → Jan 22', 'warning'],
  [{status: 'delayed', dueDate: '2027-01-01', proposedDueDate: '2027-01-05'}, '3 days overdue', 'danger'],
  [
    {status: 'completed', dueDate: '2027-01-01', closedAt: new Date(2027, 0, 6).getTime()},
    'Shipped Jan 6',
    'onSurfaceVariant',
  ],
  [
    {status: 'cancelled', dueDate: '2027-01-01', closedAt: new Date(2026, 11, 6).getTime()},
    'Dec 6, 2026',
    'onSurfaceVariant',
  ],
  [{status: 'draft', dueDate: '2027-01-01'}, 'Due Jan 1', 'onSurfaceVariant'],
])('labels %j as "%s"', (labCase, text, color) => {
  expect(getDueLabel(labCase, TODAY, strings, formatters)).toEqual({text, color});
});

it('has no label for a draft without a due date', () => {
  expect(getDueLabel({status: 'draft', dueDate: null}, TODAY, strings, formatters)).toBeNull();
});

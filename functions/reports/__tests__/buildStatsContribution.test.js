import {DAY_MS} from '../../domain/dates.js';
import {buildStatsContribution} from '../buildStatsContribution.js';

const COMPLETED_CASE = {
  status: 'completed',
  practiceId: 'practice',
  practiceName: 'Harbour Dental',
  labTimeZone: 'America/Los_Angeles',
  dueDate: '2027-03-31',
  proposedDueDate: '2027-04-10',
  remakeOf: null,
  sentAt: Date.parse('2027-03-20T12:00:00Z'),
  closedAt: Date.parse('2027-03-25T12:00:00Z'),
};

const buildContribution = overrides => buildStatsContribution({...COMPLETED_CASE, ...overrides}, {totalPrice: 28000});

describe('buildStatsContribution', () => {
  it("adds a completed case's revenue and turnaround", () => {
    expect(buildContribution()).toEqual({
      month: '2027-03',
      revenue: 28000,
      practices: {practice: {name: 'Harbour Dental', revenue: 28000, completedCount: 1}},
      completedCount: 1,
      onTimeCount: 1,
      turnaroundMsSum: 5 * DAY_MS,
    });
  });

  it('adds only a count for a cancelled case', () => {
    expect(buildContribution({status: 'cancelled'})).toEqual({month: '2027-03', cancelledCount: 1});
  });
});

describe.each([
  ['2027-04-01T06:59:59Z', '2027-03', 1],
  ['2027-04-01T07:00:00Z', '2027-04', undefined],
])('a completion at %s', (instant, expectedMonth, expectedOnTimeCount) => {
  const closedAt = Date.parse(instant);

  it("belongs to the lab's month", () => {
    expect(buildContribution({closedAt}).month).toBe(expectedMonth);
  });

  it("is measured against the original dueDate in the lab's time zone", () => {
    expect(buildContribution({closedAt}).onTimeCount).toBe(expectedOnTimeCount);
  });
});

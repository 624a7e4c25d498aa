import {addDays, addMonths, addWorkingDays, countDaysBetween, getLocalDate, getMonthKey, isTimeZone} from '../dates.js';

describe('getLocalDate', () => {
  it.each([
    ['2027-01-01T07:59:59Z', 'America/Los_Angeles', '2026-12-31'],
    ['2027-01-01T08:00:00Z', 'America/Los_Angeles', '2027-01-01'],
    ['2027-03-15T06:59:59Z', 'America/Los_Angeles', '2027-03-14'],
    ['2027-03-15T07:00:00Z', 'America/Los_Angeles', '2027-03-15'],
    ['2027-10-30T22:00:00Z', 'Europe/Paris', '2027-10-31'],
    ['2027-10-31T22:59:59Z', 'Europe/Paris', '2027-10-31'],
    ['2027-06-01T18:14:59Z', 'Asia/Kathmandu', '2027-06-01'],
    ['2027-06-01T18:15:00Z', 'Asia/Kathmandu', '2027-06-02'],
    ['2027-06-01T10:30:00Z', 'Pacific/Kiritimati', '2027-06-02'],
    ['2027-06-01T10:30:00Z', 'Pacific/Pago_Pago', '2027-05-31'],
  ])('gives %s in %s the date %s', (instant, timeZone, expected) => {
    expect(getLocalDate(instant, timeZone)).toBe(expected);
  });

  it.each([new Date('2028-02-29T12:00:00Z'), Date.UTC(2028, 1, 29)])('accepts the instant %p', instant => {
    expect(getLocalDate(instant, 'UTC')).toBe('2028-02-29');
  });
});

describe('getMonthKey', () => {
  it.each([
    ['Pacific/Auckland', '2028-01'],
    ['America/New_York', '2027-12'],
  ])('follows the calendar of %s', (timeZone, expected) => {
    expect(getMonthKey('2027-12-31T12:00:00Z', timeZone)).toBe(expected);
  });
});

describe.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2027-03-13', 16, '2027-03-29'],
  ['2027-09-04', 1, '2027-09-05'],
  ['2027-10-30', 9, '2027-11-08'],
])('%s plus %d days', (startDate, dayCount, endDate) => {
  it(`is ${endDate}`, () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  it('is inverted by countDaysBetween', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

describe('addWorkingDays', () => {
  it.each([
    ['Monday', '2027-01-04', 4, '2027-01-08'],
    ['Friday', '2027-01-08', 1, '2027-01-11'],
    ['Saturday', '2027-01-09', 5, '2027-01-15'],
    ['Friday', '2027-03-05', 20, '2027-04-02'],
  ])('skips weekends from %s %s plus %d', (description, date, workingDayCount, expected) => {
    expect(addWorkingDays(date, workingDayCount)).toBe(expected);
  });
});

describe('addMonths', () => {
  it.each([
    ['2027-01', -11, '2026-02'],
    ['2027-12', 1, '2028-01'],
  ])('adds to %s %d months', (monthKey, monthCount, expected) => {
    expect(addMonths(monthKey, monthCount)).toBe(expected);
  });
});

describe('isTimeZone', () => {
  it.each([
    ['Europe/Madrid', true],
    ['UTC', true],
    ['Mars/Olympus', false],
    ['', false],
  ])('reports %j as %s', (timeZone, expected) => {
    expect(isTimeZone(timeZone)).toBe(expected);
  });
});

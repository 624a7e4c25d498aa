import {createLocalization} from '../../strings/localization';
import {describePlan} from '../describePlan';
import {getYearlySavingPercent} from '../getYearlySavingPercent';

describe('getYearlySavingPercent', () => {
  it.each([
    [29000, 16],
    [17400, 50],
    [34800, 0],
    [40000, 0],
  ])('compares a yearly price of %i with 2900 a month as %i', (price, expectedPercent) => {
    const offers = [
      {period: 'month', price: 2900},
      {period: 'year', price},
    ];

    expect(getYearlySavingPercent(offers)).toBe(expectedPercent);
  });

  it('returns 0 without a monthly offer', () => {
    expect(getYearlySavingPercent([{period: 'year', price: 29000}])).toBe(0);
  });
});

describe('describePlan', () => {
  const pastInstant = new Date(2020, 2, 10).getTime();
  const futureInstant = new Date(2099, 2, 10).getTime();

  it.each([
    ['cuspline.monthly', 'active', futureInstant, 'Monthly plan', 'Valid until March 10, 2099'],
    ['cuspline.yearly', 'lapsed', pastInstant, 'Yearly plan', 'Ended on March 10, 2020'],
    ['cuspline.yearly', 'lapsed', futureInstant, 'Yearly plan', null],
    ['cuspline.invoiced', 'active', null, 'Invoiced plan', 'No end date'],
    ['cuspline.unknown', 'active', null, 'Cuspline plan', 'No end date'],
  ])('describes %s when %s with expiresAt %s', (productId, subscriptionState, expiresAt, name, expiryText) => {
    const {strings, formatters} = createLocalization('en');
    const account = {role: 'dentist', subscriptionState, subscription: {productId, expiresAt}};

    expect(describePlan(account, strings, formatters)).toEqual({name, expiryText});
  });
});

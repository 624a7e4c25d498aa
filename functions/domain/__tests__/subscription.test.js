import {getSubscriptionState} from '../subscription.js';

const NOW = 1000;

describe('getSubscriptionState', () => {
  it.each([
    [null, 'none'],
    [{active: true, expiresAt: null}, 'active'],
    [{active: true, expiresAt: NOW + 1}, 'active'],
    [{active: true, expiresAt: NOW}, 'lapsed'],
    [{active: false, expiresAt: NOW + 1}, 'lapsed'],
  ])('reports %j as %s', (subscription, expected) => {
    expect(getSubscriptionState(subscription, NOW)).toBe(expected);
  });
});

import {DAY_MS} from '../functions/domain/dates';
import {fetchCurrentSubscription} from '../js/services/adapters/fetchCurrentSubscription';
import {createUnconnectedSubscriptionService} from '../js/services/adapters/unconnectedSubscriptionService';
import {AppError} from '../js/services/AppError';
import {callFunction} from '../js/services/callFunction';
import {generateId} from '../js/utilities/generateId';
import {createFakeReceipt} from './functions/fakeReceipts';

export const EXPIRING_PURCHASE_DURATION_MS = 60000;

const OFFERS = [
  {productId: 'cuspline.monthly', period: 'month', price: 2900, currency: 'USD'},
  {productId: 'cuspline.yearly', period: 'year', price: 29000, currency: 'USD'},
];
const DURATION_MS_BY_PERIOD = {month: 30 * DAY_MS, year: 365 * DAY_MS};

function assertStoreReachable(mode) {
  if (mode === 'fail') {
    throw new AppError('purchase-failed', 'The fake store is in mode fail', {isTransient: true});
  }
}

function issueReceipt(productId, mode) {
  assertStoreReachable(mode);
  if (mode === 'cancel') {
    throw new AppError('purchase-cancelled', 'The fake store is in mode cancel');
  }
  const offer = OFFERS.find(candidate => candidate.productId === productId);
  if (!offer) {
    throw new AppError('store-unavailable', `The fake store has no offer with productId ${productId}`);
  }
  const durationMs = mode === 'expire' ? EXPIRING_PURCHASE_DURATION_MS : DURATION_MS_BY_PERIOD[offer.period];
  return createFakeReceipt({transactionId: generateId(), productId, expiresAt: Date.now() + durationMs});
}

/** getMode returns 'succeed', 'cancel', 'fail', 'expire' or 'unconnected', and is read on every call. */
export function createFakeSubscriptionService({firebase, getMode}) {
  const unconnectedService = createUnconnectedSubscriptionService(firebase);
  return {
    getOffers: async () => (getMode() === 'unconnected' ? unconnectedService.getOffers() : OFFERS),
    async purchase(productId) {
      if (getMode() === 'unconnected') {
        return unconnectedService.purchase(productId);
      }
      await callFunction(firebase, 'verifyPurchase', {receipt: issueReceipt(productId, getMode())});
      return fetchCurrentSubscription(firebase);
    },
    async restore() {
      assertStoreReachable(getMode());
      return fetchCurrentSubscription(firebase);
    },
    current: () => fetchCurrentSubscription(firebase),
  };
}

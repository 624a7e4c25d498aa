import {AppError} from '../AppError';
import {fetchCurrentSubscription} from './fetchCurrentSubscription';

/** The SubscriptionService of a release without store billing. docs/integrations.md states the interface. */
export function createUnconnectedSubscriptionService(firebase) {
  return {
    getOffers: async () => [],
    async purchase(productId) {
      throw new AppError('store-unavailable', `No store is connected to sell productId ${productId}`);
    },
    restore: () => fetchCurrentSubscription(firebase),
    current: () => fetchCurrentSubscription(firebase),
  };
}

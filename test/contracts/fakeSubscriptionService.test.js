import {createFakeSubscriptionService, EXPIRING_PURCHASE_DURATION_MS} from '../../dev/fakeSubscriptionService';
import {
  createUnsubscribedBuyer,
  describeSubscriptionPurchasing,
  describeSubscriptionReading,
  NO_SUBSCRIPTION,
} from './subscriptionServiceContract';

function buildServiceFactory(mode) {
  return firebase => createFakeSubscriptionService({firebase, getMode: () => mode});
}

describeSubscriptionReading(buildServiceFactory('succeed'));
describeSubscriptionPurchasing(buildServiceFactory('succeed'));

it.each([
  {mode: 'cancel', errorCode: 'purchase-cancelled', isTransient: false},
  {mode: 'fail', errorCode: 'purchase-failed', isTransient: true},
  {mode: 'unconnected', errorCode: 'store-unavailable', isTransient: false},
])('rejects a purchase with $errorCode in mode $mode, and grants nothing', async ({mode, errorCode, isTransient}) => {
  const {service} = await createUnsubscribedBuyer(buildServiceFactory(mode));

  await expect(service.purchase('cuspline.monthly')).rejects.toMatchObject({errorCode, isTransient});

  expect(await service.current()).toEqual(NO_SUBSCRIPTION);
});

it('sells a plan that lapses shortly in mode expire', async () => {
  const {service} = await createUnsubscribedBuyer(buildServiceFactory('expire'));

  const {expiresAt} = await service.purchase('cuspline.yearly');

  expect(expiresAt).toBeLessThanOrEqual(Date.now() + EXPIRING_PURCHASE_DURATION_MS);
});

it('has no offers in mode unconnected', async () => {
  const {service} = await createUnsubscribedBuyer(buildServiceFactory('unconnected'));

  expect(await service.getOffers()).toEqual([]);
});

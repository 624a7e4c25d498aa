import {DAY_MS} from '../../functions/domain/dates';
import {createDentist, lapseSubscription, setSubscriptionExpiry} from '../support/accounts';
import {readDocument} from '../support/adminDocuments';
import {getClient} from '../support/clients';

export const NO_SUBSCRIPTION = {active: false, productId: null, expiresAt: null};

export async function createUnsubscribedBuyer(createService) {
  const dentist = await createDentist({isSubscribed: false});
  return {dentist, service: createService(await getClient(dentist))};
}

/** The tests that every SubscriptionService passes. createService receives a signed-in Firebase client. */
export function describeSubscriptionReading(createService) {
  describe.each(['current', 'restore'])('%s', methodName => {
    it('reports no subscription for an account that never subscribed', async () => {
      const {service} = await createUnsubscribedBuyer(createService);

      expect(await service[methodName]()).toEqual(NO_SUBSCRIPTION);
    });

    it.each([
      {offsetDays: 1, active: true},
      {offsetDays: -1, active: false},
    ])('reports active $active when expiresAt is $offsetDays days away', async ({offsetDays, active}) => {
      const {dentist, service} = await createUnsubscribedBuyer(createService);
      const expiresAt = Date.now() + offsetDays * DAY_MS;
      await setSubscriptionExpiry(dentist, expiresAt);

      expect(await service[methodName]()).toEqual({active, productId: 'cuspline.monthly', expiresAt});
    });
  });
}

/** The tests that a SubscriptionService passes when its store approves every purchase. */
export function describeSubscriptionPurchasing(createService) {
  describe('getOffers', () => {
    it('lists a monthly and a yearly plan', async () => {
      const {service} = await createUnsubscribedBuyer(createService);
      const pricing = {price: expect.any(Number), currency: expect.stringMatching(/^[A-Z]{3}$/)};

      expect(await service.getOffers()).toEqual([
        {productId: 'cuspline.monthly', period: 'month', ...pricing},
        {productId: 'cuspline.yearly', period: 'year', ...pricing},
      ]);
    });
  });

  describe('purchase', () => {
    it.each(['cuspline.monthly', 'cuspline.yearly'])('resolves to %s as the server recorded it', async productId => {
      const {dentist, service} = await createUnsubscribedBuyer(createService);

      const subscription = await service.purchase(productId);

      const {expiresAt} = await readDocument(`subscriptions/${dentist.userId}`);
      expect(subscription).toEqual({active: true, productId, expiresAt});
    });

    it('renews a lapsed subscription', async () => {
      const {dentist, service} = await createUnsubscribedBuyer(createService);
      await lapseSubscription(dentist);

      await service.purchase('cuspline.monthly');

      expect(await service.current()).toMatchObject({active: true});
    });

    it('rejects an unknown productId', async () => {
      const {service} = await createUnsubscribedBuyer(createService);

      await expect(service.purchase('cuspline.weekly')).rejects.toMatchObject({errorCode: 'store-unavailable'});
    });
  });
}

import {createUnconnectedMediaStore} from '../../js/services/adapters/unconnectedMediaStore';
import {createUnconnectedSubscriptionService} from '../../js/services/adapters/unconnectedSubscriptionService';
import {createUnsubscribedBuyer, describeSubscriptionReading} from './subscriptionServiceContract';

describe('the unconnected SubscriptionService', () => {
  describeSubscriptionReading(createUnconnectedSubscriptionService);

  it('has no offers', async () => {
    const {service} = await createUnsubscribedBuyer(createUnconnectedSubscriptionService);

    expect(await service.getOffers()).toEqual([]);
  });

  it('rejects a purchase as unavailable', async () => {
    const {service} = await createUnsubscribedBuyer(createUnconnectedSubscriptionService);

    await expect(service.purchase('cuspline.monthly')).rejects.toMatchObject({errorCode: 'store-unavailable'});
  });
});

describe('the unconnected MediaStore', () => {
  it.each([
    ['upload', ['file:///photo.jpg', 'cases/case-1/photo-1.jpg']],
    ['getUrl', ['cases/case-1/photo-1.jpg']],
    ['remove', ['cases/case-1/photo-1.jpg']],
  ])('rejects %s as unavailable', async (methodName, methodArguments) => {
    const mediaStore = createUnconnectedMediaStore();

    await expect(mediaStore[methodName](...methodArguments)).rejects.toMatchObject({errorCode: 'media-unavailable'});
  });
});

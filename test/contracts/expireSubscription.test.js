import {expireSubscription} from '../../dev/controls/expireSubscription';
import {fetchCurrentSubscription} from '../../js/services/adapters/fetchCurrentSubscription';
import {createDentist} from '../support/accounts';
import {getClient} from '../support/clients';
import {TEST_PROJECT} from '../support/testProject';
import {NO_SUBSCRIPTION} from './subscriptionServiceContract';

it("lapses the signed-in account's plan", async () => {
  const firebase = await getClient(await createDentist());

  await expireSubscription(firebase, TEST_PROJECT);

  expect(await fetchCurrentSubscription(firebase)).toMatchObject({active: false, productId: 'cuspline.monthly'});
});

it('creates no subscription for an account that has none', async () => {
  const firebase = await getClient(await createDentist({isSubscribed: false}));

  await expireSubscription(firebase, TEST_PROJECT);

  expect(await fetchCurrentSubscription(firebase)).toEqual(NO_SUBSCRIPTION);
});

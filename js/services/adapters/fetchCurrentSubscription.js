import {getSubscriptionState} from '../../../functions/domain/subscription';
import {fetchDocument} from '../documents';

/** Reads the signed-in user's subscription as the server recorded it. active is false once expiresAt has passed. */
export async function fetchCurrentSubscription(firebase) {
  const subscription = await fetchDocument(firebase, `subscriptions/${firebase.auth.currentUser.uid}`);
  return {
    active: getSubscriptionState(subscription, Date.now()) === 'active',
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.expiresAt ?? null,
  };
}

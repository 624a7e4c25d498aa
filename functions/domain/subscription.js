/** The product of a subscription that the operator grants, which no store bills. */
export const INVOICED_PRODUCT_ID = 'cuspline.invoiced';

/** Returns 'none', 'active' or 'lapsed'. subscription.expiresAt and now are epoch milliseconds. */
export function getSubscriptionState(subscription, now) {
  if (!subscription) {
    return 'none';
  }
  const isExpired = (subscription.expiresAt ?? Infinity) <= now;
  return subscription.active && !isExpired ? 'active' : 'lapsed';
}

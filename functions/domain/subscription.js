/** Returns 'none', 'active' or 'lapsed'. subscription.expiresAt and now are epoch milliseconds. */
export function getSubscriptionState(subscription, now) {
  if (!subscription) {
    return 'none';
  }
  const isExpired = (subscription.expiresAt ?? Infinity) <= now;
  return subscription.active && !isExpired ? 'active' : 'lapsed';
}

export function purchaseSubscription({subscriptionService}, productId) {
  return subscriptionService.purchase(productId);
}

export function restoreSubscription({subscriptionService}) {
  return subscriptionService.restore();
}

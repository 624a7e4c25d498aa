export const lockedSubscriptionRoutes = [];
export const subscriptionRoutes = [];

export function getUserQuery(userId) {
  return {documentPath: `users/${userId}`, isPersisted: true};
}

export function getOrganizationQuery(orgId) {
  return {documentPath: `organizations/${orgId}`, isPersisted: true};
}

export function getSubscriptionQuery(ownerId) {
  return {documentPath: `subscriptions/${ownerId}`, isPersisted: true};
}

const PAGE_SIZE = 30;

export function getNotificationsPath(userId) {
  return `users/${userId}/notifications`;
}

function getNewestFirstQuery(userId, options) {
  return {collectionPath: getNotificationsPath(userId), orderBy: [['createdAt', 'desc']], ...options};
}

export function getNotificationsQuery(userId) {
  return getNewestFirstQuery(userId, {limit: PAGE_SIZE, isPersisted: true});
}

export function getUnreadNotificationsQuery(userId, limit) {
  return getNewestFirstQuery(userId, {filters: [['readAt', '==', null]], limit, isPersisted: true});
}

/** It is not persisted, so that its first result is what the server held when the app opened. */
export function getLatestNotificationQuery(userId) {
  return getNewestFirstQuery(userId, {limit: 1});
}

export const UNREAD_LISTENER_LIMIT = 5;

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

/** It is not persisted, so that its first result is what the server held when the app opened. */
export function getUnreadNotificationsQuery(userId, limit = UNREAD_LISTENER_LIMIT) {
  return getNewestFirstQuery(userId, {filters: [['readAt', '==', null]], limit});
}

/** The most templates that a dentist keeps for one lab. */
export const MAX_TEMPLATE_COUNT = 20;

export function getTemplatesQuery(userId, labId) {
  return {
    collectionPath: `users/${userId}/templates`,
    filters: [['labId', '==', labId]],
    limit: MAX_TEMPLATE_COUNT,
    isPersisted: true,
  };
}

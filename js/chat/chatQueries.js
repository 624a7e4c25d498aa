export const MESSAGE_PAGE_SIZE = 30;

export function getMessagesQuery(caseId) {
  return {collectionPath: `cases/${caseId}/messages`, orderBy: [['sentAt', 'desc']], limit: MESSAGE_PAGE_SIZE};
}

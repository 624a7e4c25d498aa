import {buildQuery, countDocuments, getReference, readDocument} from '../common/documents.js';
import {getOtherSide} from '../domain/roles.js';

// Firestore bills a count of up to 1,000 index entries as one read.
const MAX_UNREAD_COUNT = 1000;

export function buildUnreadQuery(caseId, readerSide) {
  return buildQuery(`cases/${caseId}/messages`, ['senderSide', '==', getOtherSide(readerSide)], ['readAt', '==', null]);
}

/**
 * Derives unreadCounts[readerSide] from the messages, so repeated and reordered calls give the same result. A
 * transaction would lock the thread against the next message. Instead, each write is followed by another count, so the
 * last of several concurrent writers corrects a stale value.
 */
export async function recomputeUnreadCount(caseId, readerSide) {
  const unreadQuery = buildUnreadQuery(caseId, readerSide).limit(MAX_UNREAD_COUNT);
  const labCase = await readDocument(`cases/${caseId}`);
  if (!labCase?.unreadCounts) {
    return;
  }
  let storedCount = labCase.unreadCounts[readerSide];
  let unreadCount = await countDocuments(unreadQuery);
  while (unreadCount !== storedCount) {
    await getReference(`cases/${caseId}`).update({[`unreadCounts.${readerSide}`]: unreadCount});
    storedCount = unreadCount;
    unreadCount = await countDocuments(unreadQuery);
  }
}

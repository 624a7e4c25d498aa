import {getFirestore} from 'firebase-admin/firestore';
import {buildQuery, countDocuments, getReference, readDocument} from '../common/documents.js';
import {getOtherSide} from '../domain/roles.js';

// Firestore bills a count of up to 1,000 index entries as one read.
const MAX_UNREAD_COUNT = 1000;

export function buildUnreadQuery(caseId, readerSide) {
  return buildQuery(`cases/${caseId}/messages`, ['senderSide', '==', getOtherSide(readerSide)], ['readAt', '==', null]);
}

/** Derives unreadCounts[readerSide] from the messages, so repeated and reordered calls give the same result. */
export function recomputeUnreadCount(caseId, readerSide) {
  return getFirestore().runTransaction(async transaction => {
    const labCase = await readDocument(`cases/${caseId}`, transaction);
    const unreadCount = await countDocuments(buildUnreadQuery(caseId, readerSide).limit(MAX_UNREAD_COUNT), transaction);
    if (labCase?.unreadCounts && labCase.unreadCounts[readerSide] !== unreadCount) {
      transaction.update(getReference(`cases/${caseId}`), {[`unreadCounts.${readerSide}`]: unreadCount});
    }
  });
}

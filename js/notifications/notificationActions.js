import {doc, writeBatch} from 'firebase/firestore';
import {SERVER_TIMESTAMP} from '../services/documents';
import {fetchAllPages} from '../services/queries/fetchQuery';
import {settleRequest} from '../services/settleRequest';
import {getNotificationsPath, getUnreadNotificationsQuery} from './notificationQueries';

const BATCH_SIZE = 200;

export function markNotificationsRead({firebase: {firestore}}, userId, notifications) {
  const batch = writeBatch(firestore);
  for (const {id} of notifications) {
    batch.update(doc(firestore, getNotificationsPath(userId), id), {readAt: SERVER_TIMESTAMP});
  }
  return settleRequest(batch.commit());
}

export async function markAllNotificationsRead(services, userId) {
  const pages = [];
  await fetchAllPages(services.firebase, getUnreadNotificationsQuery(userId, BATCH_SIZE), page => pages.push(page));
  for (const notifications of pages) {
    await markNotificationsRead(services, userId, notifications);
  }
}

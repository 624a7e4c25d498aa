import {getFirestore} from 'firebase-admin/firestore';
import {readDocument} from '../common/documents.js';
import {getSide} from '../domain/roles.js';
import {buildNotification} from './buildNotification.js';

/** Adds a notification for userId to transaction. event is {type, labCase, actor, parameters}. */
export function notifyUser(transaction, userId, event) {
  const reference = getFirestore().collection(`users/${userId}/notifications`).doc();
  transaction.create(reference, buildNotification({...event, createdAt: new Date()}));
}

function getOtherSideUserIds({labCase, actor}) {
  return getSide(actor.role) === 'lab' ? [labCase.dentistId] : [labCase.labOwnerId, labCase.assigneeId].filter(Boolean);
}

/** Notifies the side of event.labCase that event.actor is not on. Nothing is stored for a deleted account. */
export async function notifyOtherSide(transaction, event) {
  const users = await Promise.all(getOtherSideUserIds(event).map(userId => readDocument(`users/${userId}`)));
  users.filter(Boolean).forEach(user => notifyUser(transaction, user.id, event));
}

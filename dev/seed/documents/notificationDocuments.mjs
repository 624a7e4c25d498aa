import {buildNotification} from '../../../functions/notifications/buildNotification.js';
import {getDaysAgo} from '../relativeDates.mjs';

const OLDEST_NOTIFIED_AT = getDaysAgo(10, '00:00');
const OLDEST_UNREAD_AT = getDaysAgo(1, '12:00');

function getRecipientIds(labCase, {type, actor}) {
  if (type === 'assigned') {
    return [labCase.assigneeId];
  }
  return actor.role === 'dentist' ? [labCase.labOwnerId, labCase.assigneeId].filter(Boolean) : [labCase.dentistId];
}

/** Builds the notifications of a recent event, which has already been applied to labCase. */
export function buildNotificationDocuments(labCase, event) {
  const {id, type, actor, at, proposedDueDate, reason} = event;
  if (type === 'message' || at < OLDEST_NOTIFIED_AT) {
    return [];
  }
  const parameters = {delayed: {proposedDueDate, reason}, declined: {reason}}[type];
  const notification = {
    ...buildNotification({type, labCase, actor, parameters, createdAt: at}),
    id: `${labCase.id}-${id}`,
    readAt: at < OLDEST_UNREAD_AT ? at : null,
  };
  return getRecipientIds(labCase, event).map(userId => [`users/${userId}/notifications`, notification]);
}

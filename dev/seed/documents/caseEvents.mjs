import {buildCaseUpdate, buildStatusEvent} from '../../../functions/cases/transitionDocuments.js';
import {canTransition} from '../../../functions/domain/caseStatus.js';
import {getOtherSide, getSide} from '../../../functions/domain/roles.js';
import {buildMessagePhotoFields} from './planPhotos.mjs';

// Each function changes the case's documents in place, and returns the documents that its event adds.

function applyTransition({labCase}, event) {
  const {id, type: toStatus, actor} = event;
  if (!canTransition(actor.role, labCase.status, toStatus)) {
    throw new RangeError(`role ${actor.role} cannot change caseId ${labCase.id} from ${labCase.status} to ${toStatus}`);
  }
  const transition = {...event, toStatus};
  Object.assign(labCase, buildCaseUpdate(transition));
  return [[`cases/${labCase.id}/statusEvents`, {id, ...buildStatusEvent(labCase.id, actor, transition)}]];
}

function applyAssignment({labCase}, {assignee}) {
  Object.assign(labCase, {assigneeId: assignee.userId, assigneeName: assignee.displayName});
  return [];
}

function applyDecline({labCase}, {reason, at}) {
  Object.assign(labCase, {declineReason: reason, declinedAt: at});
  return [];
}

function applyShadeAmendment({labCase, lines: [line]}, {id, actor, at, shade, acknowledgement}) {
  const amendment = {
    id,
    caseId: labCase.id,
    lineId: line.id,
    itemName: line.itemName,
    teeth: line.teeth,
    changes: [{field: 'shade', oldValue: line.shade, newValue: shade}],
    byUserId: actor.userId,
    byUserName: actor.displayName,
    at,
    acknowledgedAt: acknowledgement?.at ?? null,
    acknowledgedByName: acknowledgement?.actor.displayName ?? null,
  };
  line.shade = shade;
  labCase.lineSummaries[0].shade = shade;
  labCase.unacknowledgedAmendmentCount += acknowledgement ? 0 : 1;
  return [[`cases/${labCase.id}/amendments`, amendment]];
}

function applyMessage({labCase}, event) {
  const {id, actor, at, text = null, isUnread} = event;
  const senderSide = getSide(actor.role);
  const message = {
    id,
    caseId: labCase.id,
    senderId: actor.userId,
    senderName: actor.displayName,
    senderSide,
    text,
    ...buildMessagePhotoFields(labCase.id, event),
    sentAt: at,
    readAt: isUnread ? null : at,
  };
  labCase.unreadCounts[getOtherSide(senderSide)] += isUnread ? 1 : 0;
  return [[`cases/${labCase.id}/messages`, message]];
}

const HANDLERS_BY_TYPE = {
  assigned: applyAssignment,
  declined: applyDecline,
  amended: applyShadeAmendment,
  message: applyMessage,
};

/** event is {id, type, actor, at} and the fields that its handler reads. type is a status or a key of the table. */
export function applyEvent(sentDocuments, event) {
  return (HANDLERS_BY_TYPE[event.type] ?? applyTransition)(sentDocuments, event);
}

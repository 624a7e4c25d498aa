import {getMonthKey} from '../domain/dates.js';

// A transition is {toStatus, at}, with at as a Date. A delay adds proposedDueDate and reason, and a completion may
// add shippingNote.

function buildStatusFields({toStatus, at, proposedDueDate, reason, shippingNote}) {
  switch (toStatus) {
    case 'accepted':
      return {acceptedAt: at, declineReason: null, declinedAt: null};
    case 'delayed':
      return {proposedDueDate, delayReason: reason};
    case 'completed':
      return {completedAt: at, closedAt: at, shippingNote: shippingNote || null};
    case 'cancelled':
      return {closedAt: at};
    default:
      throw new RangeError(`toStatus must be accepted, delayed, completed or cancelled, received ${toStatus}`);
  }
}

/** Builds the fields of a sent case that transition changes. */
export function buildCaseUpdate(transition) {
  return {status: transition.toStatus, updatedAt: transition.at, ...buildStatusFields(transition)};
}

/** Builds the fields of a casePrices document that are fixed at completion. */
export function buildCasePriceUpdate({completedAt, labTimeZone}) {
  return {completedAt, completedMonth: getMonthKey(completedAt, labTimeZone)};
}

export function buildStatusEvent(caseId, actor, {toStatus, at, proposedDueDate, reason, shippingNote}) {
  return {
    caseId,
    status: toStatus,
    byUserId: actor.userId,
    byUserName: actor.displayName,
    newDueDate: proposedDueDate ?? null,
    reason: reason ?? null,
    shippingNote: shippingNote || null,
    at,
  };
}

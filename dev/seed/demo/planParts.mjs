import {ADA} from './members.mjs';

export function buildPatient(fullName, birthYear, reference, {organization: practice} = ADA) {
  return {
    id: `${practice.id}-${reference}`,
    practiceId: practice.id,
    fullName,
    birthYear,
    reference,
    createdAt: practice.createdAt,
  };
}

export function buildEvent(type, actor, at, fields) {
  return {type, actor, at, ...fields};
}

export function buildMessage(actor, at, text) {
  return buildEvent('message', actor, at, {text});
}

export function buildUnreadMessage(actor, at, text) {
  return buildEvent('message', actor, at, {text, isUnread: true});
}

export function buildAcceptanceEvents(labOwner, at, assignee) {
  return [buildEvent('accepted', labOwner, at), buildEvent('assigned', labOwner, at, {assignee})];
}

import {formatStatusEvent} from '../../formatStatusEvent';
import {STATUS_ICONS, STATUS_TONES} from '../../statusAppearance';
import {describeAmendment} from '../amendments/describeAmendment';

function buildStatusEntry(statusEvent, {strings, formatters}) {
  const {id, status, at, byUserName, reason, shippingNote} = statusEvent;
  return {
    id,
    at,
    actorName: byUserName,
    icon: STATUS_ICONS[status],
    tone: STATUS_TONES[status],
    title: formatStatusEvent(statusEvent, strings, formatters),
    details: [reason, shippingNote].filter(Boolean),
  };
}

function buildAmendmentEntry(amendment, {strings, toothFormatters}) {
  const {restoration, changes, acknowledgement} = describeAmendment(amendment, strings, toothFormatters);
  return {
    id: amendment.id,
    at: amendment.at,
    actorName: amendment.byUserName,
    icon: 'file-edit-outline',
    tone: amendment.acknowledgedAt ? 'neutral' : 'warning',
    title: strings.caseDetail.amendment.event,
    details: [restoration, ...changes, acknowledgement],
  };
}

function buildDeclineEntry({declinedAt, declineReason, labName}, {strings}) {
  return {
    id: 'decline',
    at: declinedAt,
    actorName: labName,
    icon: 'cancel',
    tone: 'danger',
    title: strings.cases.marks.declined,
    details: [declineReason],
  };
}

/**
 * Returns [{id, at, actorName, icon, tone, title, details}], newest first. context is {strings, formatters,
 * toothFormatters}.
 */
export function buildTimeline({labCase, statusEvents, amendments}, context) {
  return [
    ...statusEvents.map(statusEvent => buildStatusEntry(statusEvent, context)),
    ...amendments.map(amendment => buildAmendmentEntry(amendment, context)),
    ...(labCase.declinedAt ? [buildDeclineEntry(labCase, context)] : []),
  ].sort((first, second) => second.at - first.at);
}

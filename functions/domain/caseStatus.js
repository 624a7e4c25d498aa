import * as z from 'zod';
import {DAY_MS} from './dates.js';
import {buildOptionalTextSchema, dateSchema, reasonSchema} from './fields.js';
import {CHAT_OPEN_DAYS_AFTER_CLOSE, MAX_SHIPPING_NOTE_LENGTH} from './limits.js';
import {getSide} from './roles.js';

export const PRODUCTION_STATUSES = ['accepted', 'delayed'];
export const OPEN_STATUSES = ['sent', ...PRODUCTION_STATUSES];
export const CLOSED_STATUSES = ['completed', 'cancelled'];
export const LAB_VISIBLE_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];
export const STATUSES = ['draft', ...LAB_VISIBLE_STATUSES];

const NEXT_STATUSES_BY_SIDE = {
  practice: {draft: ['sent'], sent: ['cancelled']},
  lab: {sent: ['accepted'], accepted: ['delayed', 'completed'], delayed: ['delayed', 'completed']},
};

export function canTransition(role, fromStatus, toStatus) {
  return NEXT_STATUSES_BY_SIDE[getSide(role)][fromStatus]?.includes(toStatus) ?? false;
}

/** Returns the date that the lab currently works to. Overdue and further delays are measured from it. */
export function getEffectiveDueDate(labCase) {
  return labCase.proposedDueDate ?? labCase.dueDate;
}

export function buildDelaySchema(labCase) {
  return z.object({
    proposedDueDate: dateSchema.refine(date => date > getEffectiveDueDate(labCase), 'not-after-due-date'),
    reason: reasonSchema,
  });
}

export const completionSchema = z.object({shippingNote: buildOptionalTextSchema(MAX_SHIPPING_NOTE_LENGTH)});

export function isChatWritable(labCase, now) {
  if (CLOSED_STATUSES.includes(labCase.status)) {
    return now < labCase.closedAt + CHAT_OPEN_DAYS_AFTER_CLOSE * DAY_MS;
  }
  return labCase.status !== 'draft';
}

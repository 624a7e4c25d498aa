import {getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {getReference, readDocument} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {idSchema} from '../domain/fields.js';
import {notifyUser} from '../notifications/notify.js';
import {assertCaseOpen, readSentCase} from './caseGuards.js';

const inputSchema = z.object({caseId: idSchema, assigneeId: idSchema.nullable()});

async function updateAssignee(transaction, {caseId, assigneeId}, caller) {
  const labCase = await readSentCase(caller, caseId, transaction);
  if (labCase.assigneeId === assigneeId) {
    return;
  }
  assertCaseOpen(labCase);
  const caseReference = getReference(`cases/${caseId}`);
  if (assigneeId === null) {
    transaction.update(caseReference, {assigneeId: null, assigneeName: null});
    return;
  }
  const assignee = await readDocument(`users/${assigneeId}`, transaction);
  if (assignee?.role !== 'employee' || assignee.orgId !== caller.orgId) {
    throw createRefusal('employee-not-found', `assigneeId ${assigneeId} is not an employee of orgId ${caller.orgId}`);
  }
  transaction.update(caseReference, {assigneeId, assigneeName: assignee.displayName});
  notifyUser(transaction, assigneeId, {type: 'assigned', labCase, actor: caller});
}

export const assignCase = defineMemberCallable({inputSchema, roles: ['technician']}, (request, caller) =>
  getFirestore().runTransaction(transaction => updateAssignee(transaction, request, caller)),
);

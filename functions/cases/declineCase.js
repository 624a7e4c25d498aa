import {getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {getReference} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {idSchema, reasonSchema} from '../domain/fields.js';
import {notifyOtherSide} from '../notifications/notify.js';
import {readSentCase} from './caseGuards.js';

const inputSchema = z.object({caseId: idSchema, reason: reasonSchema});

async function recordDecline(transaction, {caseId, reason}, caller) {
  const labCase = await readSentCase(caller, caseId, transaction);
  // A repeated reason is a client retry; the first attempt already notified the dentist.
  if (labCase.declineReason === reason) {
    return;
  }
  if (labCase.status !== 'sent') {
    throw createRefusal('invalid-transition', `A decline requires status sent, caseId ${caseId} is ${labCase.status}`);
  }
  transaction.update(getReference(`cases/${caseId}`), {declineReason: reason, declinedAt: new Date()});
  await notifyOtherSide(transaction, {type: 'declined', labCase, actor: caller, parameters: {reason}});
}

export const declineCase = defineMemberCallable({inputSchema, roles: ['technician']}, (request, caller) =>
  getFirestore().runTransaction(transaction => recordDecline(transaction, request, caller)),
);

import {getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {readSentCase} from '../cases/caseGuards.js';
import {defineMemberCallable} from '../common/callables.js';
import {getReference, readDocument} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {idSchema} from '../domain/fields.js';
import {LAB_ROLES} from '../domain/roles.js';
import {notifyOtherSide} from '../notifications/notify.js';

const inputSchema = z.object({caseId: idSchema, amendmentId: idSchema});

async function recordAcknowledgement(transaction, {caseId, amendmentId}, caller) {
  const amendmentPath = `cases/${caseId}/amendments/${amendmentId}`;
  const labCase = await readSentCase(caller, caseId, transaction);
  const amendment = await readDocument(amendmentPath, transaction);
  if (!amendment) {
    throw createRefusal('amendment-not-found', `caseId ${caseId} has no amendmentId ${amendmentId}`);
  }
  if (amendment.acknowledgedAt) {
    return;
  }
  transaction.update(getReference(amendmentPath), {acknowledgedAt: new Date(), acknowledgedByName: caller.displayName});
  transaction.update(getReference(`cases/${caseId}`), {
    unacknowledgedAmendmentCount: labCase.unacknowledgedAmendmentCount - 1,
  });
  await notifyOtherSide(transaction, {type: 'amendmentAcknowledged', labCase, actor: caller});
}

export const acknowledgeAmendment = defineMemberCallable({inputSchema, roles: LAB_ROLES}, (request, caller) =>
  getFirestore().runTransaction(transaction => recordAcknowledgement(transaction, request, caller)),
);

import {getFirestore} from 'firebase-admin/firestore';
import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {buildQuery, getReference, readDocuments} from '../common/documents.js';
import {generateCode} from '../common/generateCode.js';
import {DAY_MS} from '../domain/dates.js';
import {idSchema} from '../domain/fields.js';
import {INVITE_CODE_VALID_DAYS} from '../domain/limits.js';

const inputSchema = z.object({requestId: idSchema.nullable().default(null)});

async function createInvite(transaction, labId, requestId) {
  // A repeated requestId is a client retry, which receives the code of the attempt that committed.
  const retryQuery = buildQuery('inviteCodes', ['labId', '==', labId], ['requestId', '==', requestId]);
  const [storedInvite] = requestId ? await readDocuments(retryQuery, transaction) : [];
  if (storedInvite) {
    return {code: storedInvite.id};
  }

  const code = generateCode();
  const now = Date.now();
  transaction.create(getReference(`inviteCodes/${code}`), {
    labId,
    requestId,
    createdAt: new Date(now),
    expiresAt: new Date(now + INVITE_CODE_VALID_DAYS * DAY_MS),
    redeemedBy: null,
  });
  return {code};
}

export const createInviteCode = defineMemberCallable({inputSchema, roles: ['technician']}, ({requestId}, caller) =>
  getFirestore().runTransaction(transaction => createInvite(transaction, caller.orgId, requestId)),
);

import {FieldValue} from 'firebase-admin/firestore';
import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {runCodeRedemption} from '../common/codeRedemption.js';
import {buildQuery, getReference, readDocument, readDocuments} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {codeSchema} from '../domain/codes.js';

const inputSchema = z.object({code: codeSchema});

async function linkLab(transaction, code, practiceId) {
  const [lab] = await readDocuments(buildQuery('organizations', ['connectCode', '==', code]).limit(1));
  if (!lab || lab.deletedAt) {
    throw createRefusal('code-not-found', `No lab has connectCode ${code}`);
  }
  const labLinkPath = `labLinks/${practiceId}_${lab.id}`;
  if (!(await readDocument(labLinkPath, transaction))) {
    transaction.create(getReference(labLinkPath), {
      practiceId,
      labId: lab.id,
      createdAt: FieldValue.serverTimestamp(),
      lastSentAt: null,
    });
  }
  return {labId: lab.id};
}

export const redeemConnectCode = defineMemberCallable({inputSchema, roles: ['dentist']}, ({code}, dentist) =>
  runCodeRedemption(dentist.userId, transaction => linkLab(transaction, code, dentist.orgId)),
);

import {FieldValue} from 'firebase-admin/firestore';
import * as z from 'zod';
import {readSentCase} from '../cases/caseGuards.js';
import {updateDocuments} from '../common/batchWrites.js';
import {defineMemberCallable} from '../common/callables.js';
import {idSchema} from '../domain/fields.js';
import {getSide, ROLES} from '../domain/roles.js';
import {buildUnreadQuery, recomputeUnreadCount} from './unreadMessages.js';

const inputSchema = z.object({caseId: idSchema});

export const markMessagesRead = defineMemberCallable({inputSchema, roles: ROLES}, async ({caseId}, caller) => {
  const labCase = await readSentCase(caller, caseId);
  const readerSide = getSide(caller.role);
  await updateDocuments(buildUnreadQuery(labCase.id, readerSide), {readAt: FieldValue.serverTimestamp()});
  await recomputeUnreadCount(labCase.id, readerSide);
});

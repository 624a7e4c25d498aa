import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {getReference, readDocument} from '../common/documents.js';
import {codeSchema} from '../domain/codes.js';

const inputSchema = z.object({code: codeSchema});

export const revokeInviteCode = defineMemberCallable({inputSchema, roles: ['technician']}, async ({code}, caller) => {
  const invitePath = `inviteCodes/${code}`;
  const invite = await readDocument(invitePath);
  // Another lab's code is ignored like a missing one. A refusal would confirm a guess outside the rate limit.
  if (invite?.labId === caller.orgId) {
    await getReference(invitePath).delete();
  }
});

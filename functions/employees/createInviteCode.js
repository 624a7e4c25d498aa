import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {getReference} from '../common/documents.js';
import {generateCode} from '../common/generateCode.js';
import {DAY_MS} from '../domain/dates.js';
import {INVITE_CODE_VALID_DAYS} from '../domain/limits.js';

const inputSchema = z.object({});

export const createInviteCode = defineMemberCallable({inputSchema, roles: ['technician']}, async (_, caller) => {
  const code = generateCode();
  const now = Date.now();
  await getReference(`inviteCodes/${code}`).create({
    labId: caller.orgId,
    createdAt: new Date(now),
    expiresAt: new Date(now + INVITE_CODE_VALID_DAYS * DAY_MS),
    redeemedBy: null,
  });
  return {code};
});

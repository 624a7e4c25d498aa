import * as z from 'zod';
import {defineMemberCallable} from '../common/callables.js';
import {readDocument} from '../common/documents.js';
import {createRefusal} from '../common/refusals.js';
import {idSchema} from '../domain/fields.js';
import {endMembership} from './endMembership.js';

const inputSchema = z.object({employeeId: idSchema});

export const removeEmployee = defineMemberCallable(
  {inputSchema, roles: ['technician']},
  async ({employeeId}, caller) => {
    const user = await readDocument(`users/${employeeId}`);
    // A null orgId is accepted so that a retry completes an interrupted removal.
    if (user?.role !== 'employee' || ![caller.orgId, null].includes(user.orgId)) {
      throw createRefusal('employee-not-found', `employeeId ${employeeId} is not an employee of orgId ${caller.orgId}`);
    }
    await endMembership(user, caller.orgId);
  },
);

import * as z from 'zod';
import {isTimeZone} from './dates.js';
import {nameSchema} from './fields.js';
import {CURRENCIES} from './money.js';
import {OWNER_ROLES} from './roles.js';

export const timeZoneSchema = z.string('required').refine(isTimeZone, 'required');

export const registrationSchema = z.object({
  role: z.enum(OWNER_ROLES, 'required'),
  displayName: nameSchema,
  organizationName: nameSchema,
  currency: z.enum(CURRENCIES, 'required'),
  timeZone: timeZoneSchema,
});

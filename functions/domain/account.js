import * as z from 'zod';
import {codeSchema} from './codes.js';
import {isTimeZone} from './dates.js';
import {buildOptionalTextSchema, nameSchema} from './fields.js';
import {MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH} from './limits.js';
import {CURRENCIES} from './money.js';
import {OWNER_ROLES} from './roles.js';

// z.email() rejects valid addresses such as r&d@example.com. Firebase Authentication does the full validation.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

const emailSchema = z.string().trim().toLowerCase().min(1, 'required').regex(EMAIL_PATTERN, 'email-invalid');
const passwordSchema = z.string().min(1, 'required');
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `too-short:${MIN_PASSWORD_LENGTH}`);
const timeZoneSchema = z.string('required').refine(isTimeZone, 'required');

export const signInSchema = z.object({email: emailSchema, password: passwordSchema});
export const newLoginSchema = z.object({email: emailSchema, password: newPasswordSchema});
export const passwordResetSchema = z.object({email: emailSchema});
export const reauthenticationSchema = z.object({password: passwordSchema});
export const passwordChangeSchema = z.object({password: passwordSchema, newPassword: newPasswordSchema});

export const registrationSchema = z.object({
  role: z.enum(OWNER_ROLES, 'required'),
  displayName: nameSchema,
  organizationName: nameSchema,
  currency: z.enum(CURRENCIES, 'required'),
  timeZone: timeZoneSchema,
});

export const inviteRedemptionSchema = z.object({code: codeSchema, displayName: nameSchema});

export const userNameSchema = z.object({displayName: nameSchema});

export const organizationSchema = z.object({
  name: nameSchema,
  address: buildOptionalTextSchema(MAX_ADDRESS_LENGTH),
  phone: buildOptionalTextSchema(MAX_NAME_LENGTH),
  licenseNumber: buildOptionalTextSchema(MAX_NAME_LENGTH),
  timeZone: timeZoneSchema,
});

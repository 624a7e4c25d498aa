import * as z from 'zod';
import {normalizeDigits} from './digits.js';
import {MAX_NAME_LENGTH, MAX_REASON_LENGTH, MIN_REASON_LENGTH} from './limits.js';

// A schema's messages are validation codes, optionally with arguments ("too-long:120"), which the app translates.

/** Builds a schema for optional text. Callables serialize undefined as null, so both parse as ''. */
export function buildOptionalTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `too-long:${maxLength}`)
    .nullish()
    .transform(text => text ?? '');
}

export function buildRequiredTextSchema(maxLength) {
  return z.string('required').trim().min(1, 'required').max(maxLength, `too-long:${maxLength}`);
}

export function buildIntegerSchema(minimum, maximum) {
  const code = `out-of-range:${minimum}:${maximum}`;
  return z.int(code).min(minimum, code).max(maximum, code);
}

/** Builds a schema that parses a text field's value as an integer, or as null when it is blank. */
export function buildIntegerTextSchema(minimum, maximum) {
  return z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .regex(/^\d*$/, `out-of-range:${minimum}:${maximum}`)
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(buildIntegerSchema(minimum, maximum).nullable());
}

export const idSchema = z.string('required').regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'required');
export const dateSchema = z.iso.date('invalid-date');
export const nameSchema = buildRequiredTextSchema(MAX_NAME_LENGTH);
export const reasonSchema = buildRequiredTextSchema(MAX_REASON_LENGTH).min(
  MIN_REASON_LENGTH,
  `too-short:${MIN_REASON_LENGTH}`,
);

/** Maps each invalid field's dotted path in a safeParse result to its first validation code. */
export function getFieldErrors(parseResult) {
  const fieldErrors = {};
  for (const issue of parseResult.error?.issues ?? []) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  return fieldErrors;
}

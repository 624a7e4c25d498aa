import * as z from 'zod';
import {normalizeDigits} from './digits.js';

export const CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are confused when a code is read aloud or retyped. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Parses a typed connect or invite code, ignoring case, spaces and hyphens. */
export const codeSchema = z
  .string('required')
  .overwrite(normalizeDigits)
  .transform(text => text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .pipe(z.string().regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `invalid-code-format:${CODE_LENGTH}`));

export function formatCode(code) {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

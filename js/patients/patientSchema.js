import * as z from 'zod';
import {buildIntegerTextSchema, buildOptionalTextSchema, nameSchema} from '../../functions/domain/fields';
import {MAX_NAME_LENGTH, MIN_BIRTH_YEAR} from '../../functions/domain/limits';

/** Builds the patient form's schema. A blank birthYear or reference parses as null. */
export function buildPatientSchema(currentYear) {
  return z.object({
    fullName: nameSchema.transform(name => name.replace(/\s+/g, ' ')),
    birthYear: buildIntegerTextSchema(MIN_BIRTH_YEAR, currentYear),
    reference: buildOptionalTextSchema(MAX_NAME_LENGTH).transform(reference => reference || null),
  });
}

import {HttpsError} from 'firebase-functions/https';
import {STATUS_BY_ERROR_CODE} from '../domain/errorCodes.js';
import {getFieldErrors} from '../domain/fields.js';

export function createRefusal(errorCode, message, details = {}) {
  return new HttpsError(STATUS_BY_ERROR_CODE[errorCode], message, {errorCode, ...details});
}

/** fieldErrors maps each dotted field path to a validation code, so that the app can flag the field. */
export function createInputRefusal(fieldErrors) {
  return createRefusal('invalid-input', `Invalid fields: ${JSON.stringify(fieldErrors)}`, {fieldErrors});
}

export function parseInput(schema, input) {
  const parseResult = schema.safeParse(input);
  if (!parseResult.success) {
    throw createInputRefusal(getFieldErrors(parseResult));
  }
  return parseResult.data;
}

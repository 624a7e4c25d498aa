import {AppError} from './AppError';

const REFUSALS_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-email': 'email-invalid',
  // Production reports invalid-credential; the emulator distinguishes the other two.
  'auth/invalid-credential': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/weak-password': 'weak-password',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'account-disabled',
  'invalid-argument': 'invalid-input',
  'not-found': 'permission-denied',
  'permission-denied': 'permission-denied',
};

/** Converts any thrown value to an AppError. Only a known refusal is permanent, so unknown failures lose no work. */
export function normalizeError(error) {
  if (error instanceof AppError) {
    return error;
  }
  const refusalCode = error.details?.errorCode ?? REFUSALS_BY_FIREBASE_CODE[error.code];
  if (refusalCode) {
    return new AppError(refusalCode, error.message, {fieldErrors: error.details?.fieldErrors, cause: error});
  }
  const errorCode = error.name === 'FirebaseError' ? 'server-unreachable' : 'unexpected';
  return new AppError(errorCode, error.message, {isTransient: true, cause: error});
}

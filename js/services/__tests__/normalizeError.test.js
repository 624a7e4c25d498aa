import {FirebaseError} from 'firebase/app';
import {normalizeError} from '../normalizeError';

describe('normalizeError', () => {
  it.each([
    ['auth/invalid-credential', 'wrong-credentials', false],
    ['auth/wrong-password', 'wrong-credentials', false],
    ['auth/user-not-found', 'wrong-credentials', false],
    ['permission-denied', 'permission-denied', false],
    ['auth/network-request-failed', 'server-unreachable', true],
    ['functions/internal', 'server-unreachable', true],
    ['unavailable', 'server-unreachable', true],
  ])('maps %s to %s with isTransient %s', (firebaseCode, errorCode, isTransient) => {
    expect(normalizeError(new FirebaseError(firebaseCode, 'message'))).toMatchObject({errorCode, isTransient});
  });

  it('treats an unknown error as transient', () => {
    expect(normalizeError(new TypeError('message'))).toMatchObject({errorCode: 'unexpected', isTransient: true});
  });
});

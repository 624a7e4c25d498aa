import {onCall} from 'firebase-functions/https';
import {assertActiveSubscription, authorizeMember} from './authorization.js';
import {createRefusal, parseInput} from './refusals.js';

/** Defines a callable for any signed-in user. handleRequest receives the parsed input and the request's auth. */
export function defineCallable({inputSchema}, handleRequest) {
  return onCall(({auth, data}) => {
    assertSignedIn(auth);
    return handleRequest(parseInput(inputSchema, data ?? {}), auth);
  });
}

/** Defines a callable for members with one of roles. handleRequest receives the parsed input and the caller. */
export function defineMemberCallable({inputSchema, roles, requiresSubscription = true}, handleRequest) {
  return onCall(async ({auth, data}) => {
    assertSignedIn(auth);
    const caller = await authorizeMember(auth, roles);
    if (requiresSubscription) {
      await assertActiveSubscription(caller.organization);
    }
    return handleRequest(parseInput(inputSchema, data ?? {}), caller);
  });
}

function assertSignedIn(auth) {
  if (!auth) {
    throw createRefusal('sign-in-required', 'The request has no valid ID token');
  }
}

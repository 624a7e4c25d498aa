import {onIdTokenChanged} from 'firebase/auth';
import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {shallow} from 'zustand/shallow';

/**
 * identity is {userId, email, role, orgId}, null when signed out, and undefined until it is known. It is persisted
 * because Firebase Auth waits for a network request before it reports a stored user. isRegistering keeps the
 * signed-out screens mounted between creating a login and receiving its claims. isDeleting hides the account
 * states through which a deletion passes. isConfirmed is true once Firebase Auth has reported the identity.
 */
export function createSessionStore(storage) {
  return createStore(
    persist(() => ({identity: undefined, isConfirmed: false, isRegistering: false, isDeleting: false}), {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => storage),
      partialize: ({identity}) => ({identity}),
      // Firebase Auth's answer is newer than the stored one if it arrives first.
      merge: (storedState, state) => (state.identity === undefined ? {...state, ...storedState} : state),
    }),
  );
}

async function readIdentity(user, storedIdentity) {
  const identity = {userId: user.uid, email: user.email, role: null, orgId: null};
  try {
    const {claims} = await user.getIdTokenResult();
    return {...identity, role: claims.role ?? null, orgId: claims.orgId ?? null};
  } catch {
    // An expired token cannot be refreshed offline.
    return storedIdentity?.userId === user.uid ? storedIdentity : identity;
  }
}

/** Keeps sessionStore synchronized with Firebase Auth, and returns the function that stops it. */
export function subscribeToAuthState(sessionStore, {auth}) {
  return onIdTokenChanged(auth, async user => {
    const identity = user && (await readIdentity(user, sessionStore.getState().identity));
    if (auth.currentUser?.uid === user?.uid) {
      sessionStore.setState(state => ({
        identity: shallow(identity, state.identity) ? state.identity : identity,
        isConfirmed: true,
      }));
    }
  });
}

import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  updatePassword,
} from 'firebase/auth';
import {AppError} from '../services/AppError';
import {settleRequest} from '../services/settleRequest';

/** The persisted identity opens the app before Firebase Auth has restored currentUser. */
function requestAsCurrentUser({auth}, sendRequest) {
  return settleRequest(auth.authStateReady().then(() => sendRequest(auth.currentUser)));
}

export function signIn({firebase}, {email, password}) {
  return settleRequest(signInWithEmailAndPassword(firebase.auth, email, password));
}

export function signOut({firebase}) {
  return firebase.auth.signOut();
}

export function createLogin({firebase}, {email, password}) {
  return settleRequest(createUserWithEmailAndPassword(firebase.auth, email, password));
}

/** Fetches a new ID token. A token keeps the claims that it was issued with. */
export function refreshClaims({firebase}) {
  return requestAsCurrentUser(firebase, user => user.getIdToken(true));
}

/** Makes Firebase Auth sign out if the login has been deleted or disabled. */
export function reloadLogin({firebase}) {
  return requestAsCurrentUser(firebase, user => user.reload());
}

export function isLoginDeleted(user) {
  return settleRequest(user.reload()).then(
    () => false,
    error => error.cause?.code === 'auth/user-token-expired',
  );
}

export async function requestPasswordReset({firebase}, {email, language}) {
  firebase.auth.languageCode = language;
  try {
    await settleRequest(sendPasswordResetEmail(firebase.auth, email));
  } catch (error) {
    // An unknown email succeeds too, so that the form does not disclose which addresses have an account.
    if (error.errorCode !== 'wrong-credentials') {
      throw error;
    }
  }
}

/** Resolves to Firebase's UserCredential. */
export async function reauthenticate({firebase}, password) {
  try {
    return await requestAsCurrentUser(firebase, user =>
      reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
    );
  } catch (error) {
    throw error.errorCode === 'wrong-credentials'
      ? new AppError('wrong-password', error.message, {cause: error})
      : error;
  }
}

export async function changePassword(services, {password, newPassword}) {
  await reauthenticate(services, password);
  await requestAsCurrentUser(services.firebase, user => updatePassword(user, newPassword));
}

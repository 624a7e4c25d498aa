import {signInWithEmailAndPassword} from 'firebase/auth';
import {settleRequest} from '../services/settleRequest';

export function signIn({firebase}, {email, password}) {
  return settleRequest(signInWithEmailAndPassword(firebase.auth, email, password));
}

export function signOut({firebase}) {
  return firebase.auth.signOut();
}

/** Fetches a new ID token. A token keeps the claims that it was issued with. */
export function refreshClaims({firebase}) {
  return settleRequest(firebase.auth.authStateReady().then(() => firebase.auth.currentUser.getIdToken(true)));
}

import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {createAuthPersistence} from '../../src/components/AuthPersistence';

/** Creates the Firebase services for options. storage holds the session token across restarts. */
export function createFirebaseClient({options, storage, appName}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence: createAuthPersistence(storage)}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

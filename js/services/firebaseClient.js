import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {createAuthPersistence} from '../../src/components/AuthPersistence';

/** Creates the Firebase services for options. storage holds the session token across restarts. */
export function createFirebaseClient({options, storage, appName}) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence: createAuthPersistence(storage)}),
    // The default cache keeps released documents and scans them for each query, which makes a paged export quadratic.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()}),
    }),
    functions: getFunctions(app),
  };
}

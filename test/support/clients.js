import {initializeAuth, inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions, httpsCallable} from 'firebase/functions';
import {connectEmulators} from '../../dev/connectEmulators';
import {createTestApp} from './emulators';
import {TEST_PROJECT} from './testProject';

const clientPromisesByEmail = new Map();

export function createSignedOutClient() {
  const app = createTestApp();
  const client = {
    app,
    auth: initializeAuth(app, {persistence: inMemoryPersistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(client, TEST_PROJECT);
  return client;
}

async function createSignedInClient({email, password}) {
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}

/** Returns {app, auth, firestore, functions} signed in as account. The token keeps the claims of the first call. */
export function getClient(account) {
  if (!clientPromisesByEmail.has(account.email)) {
    clientPromisesByEmail.set(account.email, createSignedInClient(account));
  }
  return clientPromisesByEmail.get(account.email);
}

export async function callAs(account, callableName, input) {
  const {functions} = await getClient(account);
  const {data} = await httpsCallable(functions, callableName)(input);
  return data;
}

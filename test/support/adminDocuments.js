import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {parseSnapshot} from '../../functions/domain/snapshots';
import {createTestApp} from './emulators';
import {TEST_PROJECT} from './testProject';

// The emulator skips the security rules for the "owner" token.
const firestore = getFirestore(createTestApp());
connectFirestoreEmulator(firestore, TEST_PROJECT.host, TEST_PROJECT.emulators.firestore.port, {mockUserToken: 'owner'});

export async function readDocument(path) {
  return parseSnapshot(await getDocFromServer(doc(firestore, path)));
}

/** Reads the documents at path that match every [field, operator, value] filter. */
export async function readCollection(path, ...filters) {
  const snapshot = await getDocsFromServer(
    query(collection(firestore, path), ...filters.map(filter => where(...filter))),
  );
  return snapshot.docs.map(parseSnapshot);
}

export function writeDocument(path, fields) {
  return setDoc(doc(firestore, path), fields);
}

export function updateDocument(path, fields) {
  return updateDoc(doc(firestore, path), fields);
}

export function deleteDocument(path) {
  return deleteDoc(doc(firestore, path));
}

import {deleteDoc, doc, getDocFromServer, serverTimestamp, setDoc, updateDoc} from 'firebase/firestore';
import {parseSnapshot} from '../../functions/domain/snapshots';
import {settleRequest} from './settleRequest';

/** A field value that the server replaces with its own time. */
export const SERVER_TIMESTAMP = serverTimestamp();

export async function fetchDocument({firestore}, path) {
  return parseSnapshot(await settleRequest(getDocFromServer(doc(firestore, path))));
}

export function setDocument({firestore}, path, fields, options = {}) {
  return settleRequest(setDoc(doc(firestore, path), fields, options));
}

export function updateDocument({firestore}, path, fields) {
  return settleRequest(updateDoc(doc(firestore, path), fields));
}

export function deleteDocument({firestore}, path) {
  return settleRequest(deleteDoc(doc(firestore, path)));
}

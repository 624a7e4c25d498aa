import {getFirestore} from 'firebase-admin/firestore';
import {parseSnapshot} from '../domain/snapshots.js';

export function getReference(path) {
  return getFirestore().doc(path);
}

/** Reads the document at path, inside transaction when one is given. Returns null when it does not exist. */
export async function readDocument(path, transaction) {
  const reference = getReference(path);
  return parseSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

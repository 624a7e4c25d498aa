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

/** Reads the documents at paths in one request, like readDocument. */
export async function readDocumentBatch(paths, transaction) {
  const snapshots = await (transaction ?? getFirestore()).getAll(...paths.map(getReference));
  return snapshots.map(parseSnapshot);
}

/** Builds a query for the documents at path that match every [field, operator, value] filter. */
export function buildQuery(path, ...filters) {
  return filters.reduce((query, filter) => query.where(...filter), getFirestore().collection(path));
}

/** Reads the documents that match query, inside transaction when one is given. */
export async function readDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(parseSnapshot);
}

export async function countDocuments(query) {
  const snapshot = await query.count().get();
  return snapshot.data().count;
}

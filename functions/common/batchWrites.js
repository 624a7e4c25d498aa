import {getFirestore} from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

async function writeInBatches(query, addWrite) {
  let snapshot;
  do {
    snapshot = await query.select().limit(BATCH_SIZE).get();
    const batch = getFirestore().batch();
    snapshot.forEach(({ref}) => addWrite(batch, ref));
    await batch.commit();
  } while (snapshot.size === BATCH_SIZE);
}

export function deleteDocuments(query) {
  return writeInBatches(query, (batch, reference) => batch.delete(reference));
}

/** Updates every match of query. fields must make a document stop matching, because query is repeated per batch. */
export function updateDocuments(query, fields) {
  return writeInBatches(query, (batch, reference) => batch.update(reference, fields));
}

import {doc, runTransaction} from 'firebase/firestore';
import {parseSnapshot} from '../../../functions/domain/snapshots';
import {settleRequest} from '../../services/settleRequest';

/** Reads path and calls writeDocument({stored, transaction, reference}) in one transaction. stored may be null. */
export async function transactDocument(session, path, writeDocument) {
  const {firestore} = session.getFirebase();
  const reference = doc(firestore, path);
  let isSettled = false;

  async function readAndWrite(transaction) {
    const stored = parseSnapshot(await transaction.get(reference));
    // After a timeout, this write could overwrite a later entry's.
    if (isSettled || !session.isActive()) {
      throw new Error(`The transaction on path ${path} was abandoned`);
    }
    return writeDocument({stored, transaction, reference});
  }

  try {
    // The queue retries by itself, and unlike the SDK it skips the backoff on reconnection.
    return await settleRequest(runTransaction(firestore, readAndWrite, {maxAttempts: 1}));
  } finally {
    isSettled = true;
  }
}

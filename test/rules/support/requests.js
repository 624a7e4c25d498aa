import {collection, query, where} from 'firebase/firestore';

export function buildQuery(firestore, collectionPath, filters = []) {
  return query(collection(firestore, collectionPath), ...filters.map(filter => where(...filter)));
}

/** Resolves to 'allowed', to 'denied' for a rule's denial or to a callable's errorCode. Rethrows any other error. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    const outcome = error.code === 'permission-denied' ? 'denied' : error.details?.errorCode;
    if (!outcome) {
      throw error;
    }
    return outcome;
  }
}

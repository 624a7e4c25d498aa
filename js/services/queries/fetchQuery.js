import {getCountFromServer, getDocsFromServer} from 'firebase/firestore';
import {parseSnapshot} from '../../../functions/domain/snapshots';
import {settleRequest} from '../settleRequest';
import {buildReference} from './buildReference';

/** Counts the matches of definition on the server, at one billed read per 1,000 matches. */
export async function fetchCount({firestore}, definition) {
  const snapshot = await settleRequest(getCountFromServer(buildReference(firestore, definition)));
  return snapshot.data().count;
}

/** Reads every match of definition from the server, and calls onPage with each definition.limit documents. */
export async function fetchAllPages({firestore}, definition, onPage) {
  let startCursor;
  do {
    const snapshot = await settleRequest(getDocsFromServer(buildReference(firestore, definition, {startCursor})));
    onPage(snapshot.docs.map(parseSnapshot));
    startCursor = snapshot.size === definition.limit ? snapshot.docs.at(-1) : null;
  } while (startCursor);
}

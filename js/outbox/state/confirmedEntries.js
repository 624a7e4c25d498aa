import {fetchDocument} from '../../services/documents';
import {generateId} from '../../utilities/generateId';

// The server can confirm a write long before a listener reports it. A confirmed entry therefore stays in the overlay
// until a hook has seen it in a server row, or until every listener is known to be up to date.
const CHECK_INTERVAL_MS = 10000;

export function retainConfirmedEntry(store, entry) {
  store.setState(({confirmedEntries, sentCaseIds}) => ({
    confirmedEntries: [...confirmedEntries, {...entry, isAttempted: true, isConfirmed: true}],
    sentCaseIds: entry.type === 'sendCase' ? [...sentCaseIds, entry.documentId] : sentCaseIds,
  }));
}

export function releaseConfirmedEntries(store, releasedEntries) {
  if (releasedEntries.length > 0) {
    store.setState(({confirmedEntries}) => ({
      confirmedEntries: confirmedEntries.filter(entry => !releasedEntries.includes(entry)),
    }));
  }
}

/** A read shares the listeners' stream, and no existing listener can answer for a newly generated id. */
async function areListenersUpToDate(session) {
  try {
    await fetchDocument(session.getFirebase(), `patients/${generateId()}`);
    return true;
  } catch {
    return false;
  }
}

export async function expireConfirmedEntries({store, session}) {
  const {confirmedEntries} = store.getState();
  if (confirmedEntries.length > 0 && (await areListenersUpToDate(session))) {
    releaseConfirmedEntries(store, confirmedEntries);
  }
}

/** Returns the function that cancels the schedule. */
export function scheduleExpiry(context) {
  const intervalId = setInterval(() => expireConfirmedEntries(context), CHECK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

import {retainConfirmedEntry} from '../state/confirmedEntries';
import {hasEntry, replaceEntry} from '../state/entries';
import {confirmEntry, recoverEntry, refuseEntry} from '../state/replayUpdates';
import {replayEntry} from './replayEntry';

/** Resolves to false when the send was withdrawn first. */
function markSendAttempted(store, entry) {
  return store.updateQueue(queue =>
    hasEntry(queue, entry) ? replaceEntry(queue, entry, {...entry, isAttempted: true}) : queue,
  );
}

function recordOutcome(store, entry, {refusal, conflictingCase, removedPaths = []}) {
  if (refusal) {
    return store.updateQueue(queue => refuseEntry(queue, entry, refusal));
  }
  if (conflictingCase) {
    return store.updateQueue(queue => recoverEntry(queue, entry, conflictingCase));
  }
  // Firestore reports a message to its listeners as soon as it is written.
  if (!entry.message) {
    retainConfirmedEntry(store, entry);
  }
  return store.updateQueue(queue => confirmEntry(queue, entry, removedPaths));
}

async function processEntry({session, store}, entry) {
  const isFirstSendAttempt = entry.type === 'sendCase' && !entry.isAttempted;
  if (isFirstSendAttempt && !(await markSendAttempted(store, entry))) {
    return;
  }
  const outcome = await session.runAttempt(attemptSession => replayEntry(attemptSession, entry, store.getQueue()));
  // A request in flight at sign-out may have been denied for that reason, so its entry stays queued.
  if (session.isActive()) {
    await recordOutcome(store, entry, outcome);
  }
}

/** Replays the entries in order. Rejects at the first one that must be retried. */
export async function drainEntries(context) {
  const findNextEntry = () => context.store.getQueue().entries.find(entry => !entry.refusal);
  while (context.session.canRun() && findNextEntry()) {
    await processEntry(context, findNextEntry());
  }
}

/** Reports whether state has an entry to replay that previousState did not have. */
export function hasNewEntry(state, previousState) {
  const previousIds = new Set(previousState.queue.entries.filter(entry => !entry.refusal).map(entry => entry.id));
  return state.queue.entries.some(entry => !entry.refusal && !previousIds.has(entry.id));
}

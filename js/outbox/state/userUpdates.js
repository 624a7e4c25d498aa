import {appendEntry, buildEntry, buildPhotoEntry, findEntry, removeEntries, replaceEntry} from './entries';
import {removeNotice} from './notices';
import {discardPhotos} from './uploads';

/** Appends an entry that replaces its whole document, and so supersedes that document's refused entries. */
export function enqueueDocumentWrite(queue, entry) {
  const isSuperseded = ({documentId, refusal}) => documentId === entry.documentId && refusal;
  return appendEntry(removeEntries(queue, isSuperseded), entry);
}

/** Only the last entry is coalesced, so no write overtakes another. */
function enqueueDraftWrite(queue, entry) {
  const lastEntry = queue.entries.at(-1);
  const isCoalesced = queued =>
    queued === lastEntry && queued.type === 'saveDraft' && queued.documentId === entry.documentId;
  return enqueueDocumentWrite(removeEntries(queue, isCoalesced), entry);
}

export function enqueueDraftSave(queue, draft) {
  return enqueueDraftWrite(queue, buildEntry('saveDraft', draft.id, {draft}));
}

export function enqueueSend(queue, draft, estimatedTotalPrice) {
  const entry = buildEntry('sendCase', draft.id, {draft, estimatedTotalPrice, isAttempted: false});
  return enqueueDraftWrite(removeNotice(queue, draft.id), entry);
}

export function revertSendToDraft(queue, sendEntry) {
  return replaceEntry(queue, sendEntry, buildEntry('saveDraft', sendEntry.documentId, {draft: sendEntry.draft}));
}

export function enqueueDraftDeletion(queue, {id: caseId, draftPhotos}) {
  const uploads = queue.uploads.filter(upload => upload.entry.documentId === caseId);
  const storagePaths = [...draftPhotos, ...uploads].map(({storagePath}) => storagePath);
  const isObsolete = entry => entry.documentId === caseId && entry.draft && !entry.isAttempted;
  const remainder = removeNotice(removeEntries(queue, isObsolete), caseId);
  return enqueueDocumentWrite(remainder, buildEntry('deleteDraft', caseId, {storagePaths}));
}

export function enqueuePhotoRemoval(queue, photo) {
  const isSuperseded = entry => entry.refusal && entry.photo?.storagePath === photo.storagePath;
  return appendEntry(removeEntries(queue, isSuperseded), buildPhotoEntry('removePhoto', photo));
}

export function requeueRefusedMessage(queue, messageId) {
  const entry = findEntry(queue, 'sendMessage', messageId);
  return entry?.refusal ? enqueueDocumentWrite(queue, {...entry, refusal: null, queuedAt: Date.now()}) : queue;
}

/** A queued message that was not refused may already have been delivered, so it stays. */
export function removeUnsentMessage(queue, messageId) {
  const entry = findEntry(queue, 'sendMessage', messageId);
  if (entry && !entry.refusal) {
    return queue;
  }
  const upload = queue.uploads.find(candidate => candidate.entry.documentId === messageId);
  const remainder = removeEntries(queue, queued => queued === entry);
  return upload ? discardPhotos(remainder, [upload.storagePath]) : remainder;
}

import {generateId} from '../../utilities/generateId';
import {normalizeDraft, upsertPhoto} from '../drafts';
import {removeEntries, replaceEntry} from './entries';
import {setNotice} from './notices';
import {buildDraftPhoto, discardPhotos, enqueuePhotoCopy, removeUploads} from './uploads';
import {enqueueDraftSave, revertSendToDraft} from './userUpdates';

/** Removes entry with the upload that queued it. removedPaths are the photos that entry took out of a draft. */
export function confirmEntry(queue, entry, removedPaths) {
  const finishedPaths = queue.uploads.filter(upload => upload.entry.id === entry.id).map(upload => upload.storagePath);
  const remainder = removeEntries(queue, ({id}) => id === entry.id);
  return discardPhotos(removeUploads(remainder, finishedPaths), removedPaths);
}

export function refuseEntry(queue, entry, {errorCode, fieldErrors}) {
  if (entry.type === 'sendCase') {
    return setNotice(revertSendToDraft(queue, entry), entry.documentId, {state: 'refused', errorCode, fieldErrors});
  }
  return replaceEntry(queue, entry, {...entry, refusal: {errorCode, fieldErrors}});
}

function isRemovalQueued({entries}, {storagePath}) {
  return entries.some(
    ({type, storagePaths}) => ['removePhoto', 'deleteDraft'].includes(type) && storagePaths.includes(storagePath),
  );
}

/** Every conflict with one sent case goes to the same new draft, for as long as that draft has its notice. */
function enqueueRecoveredDraft(queue, sentCase, editedDraft, photos) {
  const notice = queue.notices.find(({sentCaseId}) => sentCaseId === sentCase.id);
  const {documentId: id, photoIds: recoveredPhotoIds} = notice ?? {documentId: generateId(), photoIds: []};
  const {patientId, patientName, labId, labName} = sentCase;
  const draft = normalizeDraft({patientId, patientName, labId, labName, ...editedDraft, id, draftPhotos: []});
  const copies = photos
    .filter(photo => !recoveredPhotoIds.includes(photo.id))
    .map(original => ({original, copy: buildDraftPhoto(id, original)}));

  const queueWithDraft = editedDraft || !notice ? enqueueDraftSave(queue, draft) : queue;
  return setNotice(copies.reduce(enqueuePhotoCopy, queueWithDraft), id, {
    state: 'recovered',
    sentCaseId: sentCase.id,
    photoIds: [...recoveredPhotoIds, ...copies.map(({copy}) => copy.id)],
  });
}

/** Moves entry, which conflicts with sentCase, and the other queued edits of that case to a new draft. */
export function recoverEntry(queue, entry, sentCase) {
  const isDraftEntry = ({documentId, draft}) => documentId === sentCase.id && draft;
  const editedDraft = queue.entries.filter(isDraftEntry).at(-1)?.draft;
  const draftPhotos = editedDraft?.draftPhotos ?? [];
  const photos = (entry.photo ? upsertPhoto(draftPhotos, entry.photo) : draftPhotos).filter(
    photo => !isRemovalQueued(queue, photo),
  );

  const remainder = removeEntries(queue, queued => queued.id === entry.id || isDraftEntry(queued));
  const hasChanges = Boolean(editedDraft) || photos.length > 0;
  const recovered = hasChanges ? enqueueRecoveredDraft(remainder, sentCase, editedDraft, photos) : remainder;
  return discardPhotos(recovered, entry.storagePaths);
}

import {callFunction} from '../../services/callFunction';
import {fetchDocument, updateDocument} from '../../services/documents';
import {buildPrescription, createEmptyDraft, omitPhoto, upsertPhoto} from '../drafts';
import {transactDocument} from './transactDocument';

function buildDraftDocument(user, draft, draftPhotos) {
  const fields = {
    ...draft,
    practiceId: user.orgId,
    dentistId: user.id,
    draftPhotos,
    createdAt: new Date(draft.createdAt),
    updatedAt: new Date(draft.updatedAt),
  };
  delete fields.id;
  return fields;
}

function isSent(storedCase) {
  return storedCase !== null && storedCase.status !== 'draft';
}

export function saveDraft(session, {documentId, draft}) {
  return transactDocument(session, `cases/${documentId}`, ({stored, transaction, reference}) => {
    if (isSent(stored)) {
      return {conflictingCase: stored};
    }
    // A save that waited in an offline device's queue can arrive after a later one from another device.
    const isSuperseded = stored !== null && stored.updatedAt > draft.updatedAt;
    if (!isSuperseded) {
      transaction.set(reference, buildDraftDocument(session.getUser(), draft, stored?.draftPhotos ?? []));
    }
    return {};
  });
}

export function deleteDraft(session, {documentId, storagePaths}) {
  return transactDocument(session, `cases/${documentId}`, ({stored, transaction, reference}) => {
    if (isSent(stored)) {
      return {};
    }
    transaction.delete(reference);
    return {removedPaths: [...storagePaths, ...(stored?.draftPhotos ?? []).map(photo => photo.storagePath)]};
  });
}

async function updateSentPhoto(session, sentCase, {id, uploadState}) {
  const path = `cases/${sentCase.id}/photos/${id}`;
  if (!(await fetchDocument(session.getFirebase(), path))) {
    return {conflictingCase: sentCase};
  }
  await updateDocument(session.getFirebase(), path, {uploadState});
  return {};
}

export async function savePhoto(session, {documentId, photo, queuedAt}) {
  const {sentCase, removedPaths} = await transactDocument(
    session,
    `cases/${documentId}`,
    ({stored, transaction, reference}) => {
      if (isSent(stored)) {
        return {sentCase: stored};
      }
      // An upload starts after its photo was stored, so another device has deleted the draft together with this photo.
      if (stored === null && photo.uploadState !== 'pending') {
        return {removedPaths: [photo.storagePath]};
      }
      const draft = stored ?? createEmptyDraft(documentId, queuedAt);
      transaction.set(reference, buildDraftDocument(session.getUser(), draft, upsertPhoto(draft.draftPhotos, photo)));
      return {};
    },
  );
  return sentCase ? updateSentPhoto(session, sentCase, photo) : {removedPaths};
}

export function removePhoto(session, {documentId, photo}) {
  return transactDocument(session, `cases/${documentId}`, ({stored, transaction, reference}) => {
    if (isSent(stored)) {
      return {};
    }
    if (stored) {
      transaction.update(reference, {draftPhotos: omitPhoto(stored.draftPhotos, photo)});
    }
    return {removedPaths: [photo.storagePath]};
  });
}

export async function sendCase(session, {id: requestId, documentId: caseId, draft, estimatedTotalPrice}) {
  const request = {caseId, requestId, estimatedTotalPrice, prescription: buildPrescription(draft)};
  try {
    await callFunction(session.getFirebase(), 'sendCase', request);
    return {};
  } catch (error) {
    if (error.errorCode !== 'case-already-sent') {
      throw error;
    }
    return {conflictingCase: await fetchDocument(session.getFirebase(), `cases/${caseId}`)};
  }
}

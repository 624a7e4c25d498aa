import {getPatientSearchPrefixes} from '../../functions/domain/search';
import {generateId} from '../utilities/generateId';
import {normalizeDraft} from './drafts';
import {buildEntry, findEntry} from './state/entries';
import {buildDraftPhoto, enqueuePhoto, enqueuePhotoCopy} from './state/uploads';
import {
  enqueueDocumentWrite,
  enqueueDraftDeletion,
  enqueueDraftSave,
  enqueuePhotoRemoval,
  enqueueSend,
  revertSendToDraft,
} from './state/userUpdates';
import {getUploadFiles, storePhotoFiles} from './uploads/photoFiles';

export function createPatientOperations({store, session}) {
  return {
    async savePatient({id, fullName, birthYear = null, reference = null, createdAt = Date.now()}) {
      const patient = {
        practiceId: session.getUser().orgId,
        fullName,
        birthYear,
        reference,
        searchPrefixes: getPatientSearchPrefixes({fullName, reference}),
        createdAt,
        lastActivityAt: Date.now(),
        deletedAt: null,
      };
      await store.updateQueue(queue => enqueueDocumentWrite(queue, buildEntry('savePatient', id, {patient})));
    },

    async deletePatient({id}) {
      await store.updateQueue(queue => enqueueDocumentWrite(queue, buildEntry('deletePatient', id)));
    },
  };
}

export function createDraftOperations({store}) {
  /** Ignores a second tap on Send, and an autosave that follows the send. */
  async function updateUnlessSent(caseId, buildNextQueue) {
    const isSent = queue => findEntry(queue, 'sendCase', caseId) || store.getState().sentCaseIds.includes(caseId);
    await store.updateQueue(queue => (isSent(queue) ? queue : buildNextQueue(queue)));
  }

  return {
    /** Resolves to the updatedAt of this save. */
    async saveDraft(input) {
      const draft = normalizeDraft(input);
      await updateUnlessSent(draft.id, queue => enqueueDraftSave(queue, draft));
      return draft.updatedAt;
    },

    sendCase(input, estimatedTotalPrice) {
      const draft = normalizeDraft(input);
      return updateUnlessSent(draft.id, queue => enqueueSend(queue, draft, estimatedTotalPrice));
    },

    /** Resolves to false once the first attempt has started, since that attempt may have committed. */
    withdrawSend(caseId) {
      return store.updateQueue(queue => {
        const entry = findEntry(queue, 'sendCase', caseId);
        return entry && !entry.isAttempted ? revertSendToDraft(queue, entry) : queue;
      });
    },

    async deleteDraft(input) {
      await store.updateQueue(queue => enqueueDraftDeletion(queue, normalizeDraft(input)));
    },
  };
}

export function createPhotoOperations({store, session, localFiles}) {
  return {
    async addPhoto(caseId, pickedPhoto) {
      const photo = buildDraftPhoto(caseId, {...pickedPhoto, id: generateId(), takenAt: Date.now()});
      await storePhotoFiles(localFiles, pickedPhoto, source =>
        store.updateQueue(queue => enqueuePhoto(queue, photo, source)),
      );
      return photo;
    },

    async copyPhotos(photos, toCaseId) {
      const pairs = photos.map(original => ({
        original,
        copy: buildDraftPhoto(toCaseId, {...original, id: generateId()}),
      }));
      await store.updateQueue(queue => pairs.reduce(enqueuePhotoCopy, queue));
      return pairs.map(({copy}) => copy);
    },

    async removePhoto(photo) {
      await store.updateQueue(queue => enqueuePhotoRemoval(queue, photo));
    },

    /** Resolves to a URI for the photo or thumbnail at path while its upload is queued, and otherwise to null. */
    async getLocalPhotoUri(path) {
      const files = store.getQueue().uploads.flatMap(getUploadFiles);
      const file = files.find(candidate => candidate.path === path);
      if (!file) {
        return null;
      }
      return file.sourcePath ? session.getMediaStore().getUrl(file.sourcePath) : localFiles.getFileUri(file.fileName);
    },
  };
}

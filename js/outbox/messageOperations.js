import {getPhotoPath} from '../../functions/domain/photoPaths';
import {generateId} from '../utilities/generateId';
import {appendAttachment, getAttachments, removeAttachment} from './state/attachments';
import {appendEntry, buildEntry} from './state/entries';
import {appendUpload} from './state/uploads';
import {removeUnsentMessage, requeueRefusedMessage} from './state/userUpdates';
import {getThumbnailFileName, storePhotoFiles} from './uploads/photoFiles';

function buildMessageEntry({caseId, text, attachment}) {
  const messageId = generateId();
  const photoPath = attachment ? getPhotoPath(caseId, messageId) : null;
  const message = {
    caseId,
    text: text?.trim() || null,
    photoPath,
    photoWidth: attachment?.width ?? null,
    photoHeight: attachment?.height ?? null,
  };
  return buildEntry('sendMessage', messageId, {message, storagePaths: attachment ? [photoPath] : []});
}

export function createMessageOperations({store, localFiles}, retryUpload) {
  return {
    /** Stores a photo for the next message of caseId, and resolves to its attachment. */
    async attachPhoto(caseId, pickedPhoto) {
      const buildAttachment = ({fileId}) => ({fileId, caseId, width: pickedPhoto.width, height: pickedPhoto.height});
      const source = await storePhotoFiles(localFiles, pickedPhoto, storedSource =>
        store.updateQueue(queue => appendAttachment(queue, buildAttachment(storedSource))),
      );
      return buildAttachment(source);
    },

    async detachPhoto(attachment) {
      await store.updateQueue(queue => removeAttachment(queue, attachment));
    },

    countAttachments: caseId => getAttachments(store.getQueue(), caseId).length,
    getAttachmentThumbnailUri: attachment => localFiles.getFileUri(getThumbnailFileName(attachment)),

    async sendMessage(input) {
      const {attachment} = input;
      const entry = buildMessageEntry(input);
      await store.updateQueue(queue =>
        attachment ? appendUpload(removeAttachment(queue, attachment), entry, attachment) : appendEntry(queue, entry),
      );
    },

    async retryMessage(messageId) {
      await store.updateQueue(queue => requeueRefusedMessage(queue, messageId));
      const upload = store.getQueue().uploads.find(({entry}) => entry.documentId === messageId);
      if (upload) {
        retryUpload(upload.storagePath);
      }
    },

    async deleteMessage(messageId) {
      await store.updateQueue(queue => removeUnsentMessage(queue, messageId));
    },
  };
}

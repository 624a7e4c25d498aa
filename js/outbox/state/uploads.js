import {getPhotoPath} from '../../../functions/domain/photoPaths';
import {generateId} from '../../utilities/generateId';
import {appendEntry, buildPhotoEntry, removeEntries} from './entries';

// An upload is {storagePath, fileId, sourcePath, entry}. fileId names its local files, and sourcePath, if set, the
// MediaStore photo to download them from. entry is queued when the upload finishes. The upload and its files remain
// until the server has confirmed that entry.

export function findUpload({uploads}, storagePath) {
  return uploads.find(upload => upload.storagePath === storagePath);
}

/** A queued entry for storagePath means that its case may not exist yet, or that it is uploaded or being removed. */
export function isUploadReady(queue, storagePath) {
  const isHeldBack = queue.entries.some(entry => entry.storagePaths.includes(storagePath));
  return Boolean(findUpload(queue, storagePath)) && !isHeldBack;
}

export function getRefusedPhotoEntries({entries}) {
  return entries.filter(entry => entry.type === 'savePhoto' && entry.refusal);
}

/** Without its refused entry, an upload is ready again, and queues a new entry when it finishes. */
export function releaseRefusedPhotos(queue) {
  const refusedEntries = getRefusedPhotoEntries(queue);
  return refusedEntries.length > 0 ? removeEntries(queue, entry => refusedEntries.includes(entry)) : queue;
}

export function appendUpload(queue, entry, {fileId, sourcePath = null}) {
  return {...queue, uploads: [...queue.uploads, {storagePath: entry.storagePaths[0], fileId, sourcePath, entry}]};
}

export function removeUploads(queue, storagePaths) {
  return {...queue, uploads: queue.uploads.filter(upload => !storagePaths.includes(upload.storagePath))};
}

/** Cancels the uploads of storagePaths and queues their removal from the MediaStore. */
export function discardPhotos(queue, storagePaths) {
  return {...removeUploads(queue, storagePaths), removals: [...new Set([...queue.removals, ...storagePaths])]};
}

export function buildDraftPhoto(caseId, {id, width, height, takenAt}) {
  const storagePath = getPhotoPath(caseId, id);
  return {id, storagePath, width, height, uploadState: 'pending', takenAt: new Date(takenAt).toISOString()};
}

export function enqueuePhoto(queue, photo, source) {
  const uploadedEntry = buildPhotoEntry('savePhoto', {...photo, uploadState: 'uploaded'});
  return appendUpload(appendEntry(queue, buildPhotoEntry('savePhoto', photo)), uploadedEntry, source);
}

/** The copy shares the local files of an original that is still on the device. */
export function enqueuePhotoCopy(queue, {original, copy}) {
  const source = findUpload(queue, original.storagePath) ?? {fileId: generateId(), sourcePath: original.storagePath};
  return enqueuePhoto(queue, copy, source);
}

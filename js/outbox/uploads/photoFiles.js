import {getThumbnailPath} from '../../../functions/domain/photoPaths';
import {createLocalFiles} from '../../../src/components/LocalFiles';
import {generateId} from '../../utilities/generateId';
import {rejectAsStorageFull} from '../state/outboxStore';

export function createOutboxFiles(userId) {
  return createLocalFiles(`outbox-${userId}`);
}

/** Returns the thumbnail's path, then the photo's. */
export function getVariantPaths(photoPath) {
  return [getThumbnailPath(photoPath), photoPath];
}

function getFileNames({fileId}) {
  return getVariantPaths(`${fileId}.jpg`);
}

export function getThumbnailFileName(source) {
  return getFileNames(source)[0];
}

/** Returns {path, fileName, sourcePath} for the thumbnail and the photo of upload. */
export function getUploadFiles(upload) {
  return getVariantPaths(upload.storagePath).map((path, index) => ({
    path,
    fileName: getFileNames(upload)[index],
    sourcePath: upload.sourcePath && getVariantPaths(upload.sourcePath)[index],
  }));
}

/** Lists the files that the uploads and the attachments of queue refer to. */
export function getQueueFileNames({uploads, attachments}) {
  return [...uploads, ...attachments].flatMap(getFileNames);
}

// A file that cannot be deleted now is deleted at the next start.
function deleteUnusedFiles(localFiles, fileNames, usedNames) {
  return Promise.allSettled(fileNames.filter(name => !usedNames.includes(name)).map(localFiles.deleteFile));
}

export function deleteReleasedFiles(localFiles, previousQueue, queue) {
  return deleteUnusedFiles(localFiles, getQueueFileNames(previousQueue), getQueueFileNames(queue));
}

/** Deletes the files that an interrupted process left outside usedNames. It never rejects. */
export async function deleteOrphanedFiles(localFiles, usedNames) {
  const fileNames = await localFiles.listFileNames().catch(() => []);
  return deleteUnusedFiles(localFiles, fileNames, usedNames);
}

/** Copies a picked photo to durable storage and calls enqueueFiles({fileId}). Leaves no file behind on failure. */
export async function storePhotoFiles(localFiles, {uri, thumbnailUri}, enqueueFiles) {
  const source = {fileId: generateId()};
  const [thumbnailName, photoName] = getFileNames(source);
  try {
    await localFiles.copyFile(thumbnailUri, thumbnailName).catch(rejectAsStorageFull);
    await localFiles.copyFile(uri, photoName).catch(rejectAsStorageFull);
    await enqueueFiles(source);
    return source;
  } catch (error) {
    await deleteUnusedFiles(localFiles, [thumbnailName, photoName], []);
    throw error;
  }
}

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

/** Returns {path, fileName, sourcePath} for the thumbnail and the photo of upload. */
export function getUploadFiles(upload) {
  return getVariantPaths(upload.storagePath).map((path, index) => ({
    path,
    fileName: getFileNames(upload)[index],
    sourcePath: upload.sourcePath && getVariantPaths(upload.sourcePath)[index],
  }));
}

// A file that cannot be deleted now is deleted at the next start.
function deleteUnusedFiles(localFiles, fileNames, uploads) {
  const usedNames = uploads.flatMap(getFileNames);
  return Promise.allSettled(fileNames.filter(name => !usedNames.includes(name)).map(localFiles.deleteFile));
}

export function deleteReleasedFiles(localFiles, previousUploads, uploads) {
  return deleteUnusedFiles(localFiles, previousUploads.flatMap(getFileNames), uploads);
}

/** Deletes the files that an interrupted process left without an upload. It never rejects. */
export async function deleteOrphanedFiles(localFiles, uploads) {
  const fileNames = await localFiles.listFileNames().catch(() => []);
  return deleteUnusedFiles(localFiles, fileNames, uploads);
}

/** Copies a picked photo to durable storage and calls enqueueUpload({fileId}). Leaves no file behind on failure. */
export async function storePhotoFiles(localFiles, {uri, thumbnailUri}, enqueueUpload) {
  const source = {fileId: generateId()};
  const [thumbnailName, photoName] = getFileNames(source);
  try {
    await localFiles.copyFile(thumbnailUri, thumbnailName).catch(rejectAsStorageFull);
    await localFiles.copyFile(uri, photoName).catch(rejectAsStorageFull);
    await enqueueUpload(source);
  } catch (error) {
    await deleteUnusedFiles(localFiles, [thumbnailName, photoName], []);
    throw error;
  }
}

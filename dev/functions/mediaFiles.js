import {existsSync} from 'node:fs';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';

export function getMediaDirectory(projectId) {
  return join(import.meta.dirname, '../data/media', projectId);
}

/** Stores each file under the project's media directory, with its uploader's id in a sidecar file. */
export function createMediaFiles(projectId) {
  const getContentPath = path => join(getMediaDirectory(projectId), path);
  const getSidecarPath = path => `${getContentPath(path)}~uploader`;
  const readIfPresent = async (filePath, encoding) => (existsSync(filePath) ? readFile(filePath, encoding) : null);
  return {
    readBase64: path => readIfPresent(getContentPath(path), 'base64'),
    readUploaderId: path => readIfPresent(getSidecarPath(path), 'utf8'),
    async writeFile(path, content, uploaderId) {
      await mkdir(dirname(getContentPath(path)), {recursive: true});
      await writeFile(getSidecarPath(path), uploaderId);
      await writeFile(getContentPath(path), content);
    },
    async removeFile(path) {
      await rm(getContentPath(path), {force: true});
      await rm(getSidecarPath(path), {force: true});
    },
  };
}

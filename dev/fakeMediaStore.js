import pLimit from 'p-limit';
import {AppError} from '../js/services/AppError';

export const SLOW_MODE_DELAY_MS = 5000;

// The Functions emulator spawns one process per concurrent request.
const MAX_CONCURRENT_REQUESTS = 2;
const ERROR_CODE_BY_STATUS = {400: 'media-refused', 403: 'media-refused', 404: 'media-not-found'};

function createTransientError(message) {
  return new AppError('media-failed', message, {isTransient: true});
}

async function readLocalFile(localUri) {
  // For a missing file, a browser's fetch rejects, and Expo's resolves with status 404.
  const response = await fetch(localUri).catch(() => null);
  if (!response?.ok) {
    throw new AppError('media-not-found', `localUri ${localUri} is unreadable`);
  }
  return response.arrayBuffer();
}

/**
 * A MediaStore over the HTTP function in dev/functions/media.js at mediaUrl. getMode returns 'normal', 'slow' or
 * 'failing', and is read on every call. getUrl resolves to a data: URL, so that <Image> makes no request of its own
 * outside the concurrency limit.
 */
export function createFakeMediaStore({firebase, mediaUrl, getMode}) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

  async function sendRequest(method, path, body) {
    try {
      const idToken = await firebase.auth.currentUser?.getIdToken();
      const response = await fetch(`${mediaUrl}?path=${encodeURIComponent(path)}`, {
        method,
        headers: {authorization: `Bearer ${idToken}`, 'content-type': 'application/octet-stream'},
        body,
      });
      return {ok: response.ok, status: response.status, text: await response.text()};
    } catch (error) {
      throw createTransientError(`${method} of path ${path} failed: ${error.message}`);
    }
  }

  async function requestMedia(method, path, body) {
    if (getMode() === 'failing') {
      throw createTransientError('The fake MediaStore is in mode failing');
    }
    if (getMode() === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_MODE_DELAY_MS));
    }
    const {ok, status, text} = await limitConcurrency(() => sendRequest(method, path, body));
    if (ok) {
      return text;
    }
    const errorCode = ERROR_CODE_BY_STATUS[status];
    const message = `${method} of path ${path} returned HTTP ${status}: ${text}`;
    throw errorCode ? new AppError(errorCode, message) : createTransientError(message);
  }

  return {
    async upload(localUri, path) {
      await requestMedia('PUT', path, await readLocalFile(localUri));
      return path;
    },
    getUrl: path => requestMedia('GET', path),
    async remove(path) {
      await requestMedia('DELETE', path);
    },
  };
}

import {AppError} from '../AppError';

function rejectAsUnavailable(path) {
  return Promise.reject(new AppError('media-unavailable', `No media storage is connected to hold path ${path}`));
}

/** The MediaStore of a release without media storage. docs/integrations.md states the interface. */
export function createUnconnectedMediaStore() {
  return {
    upload: (localUri, path) => rejectAsUnavailable(path),
    getUrl: rejectAsUnavailable,
    remove: rejectAsUnavailable,
  };
}

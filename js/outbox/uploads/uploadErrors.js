// Upload errors are not stored, so every upload is tried again after a restart.

export function setUploadError(store, storagePath, error) {
  store.setState(({uploadErrors}) => ({uploadErrors: {...uploadErrors, [storagePath]: error}}));
}

/** Without a connected MediaStore, a photo is waiting rather than failed. */
export function isUploadFailure(error) {
  return Boolean(error) && error.errorCode !== 'media-unavailable';
}

export function isUploadRefusal(error) {
  return isUploadFailure(error) && !error.isTransient;
}

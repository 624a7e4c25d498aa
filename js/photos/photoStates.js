export const PHOTO_STATE_ICONS = {
  queued: 'clock-outline',
  uploadFailed: 'cloud-alert-outline',
  awaited: 'progress-clock',
  notReceived: 'cloud-alert-outline',
  unconnected: 'cloud-off-outline',
  offline: 'cloud-off-outline',
  loadFailed: 'image-broken-variant',
};

/** Returns the key of PHOTO_STATE_ICONS to explain for a photo, or null while it is loading or simply shown. */
export function getPhotoState({upload, uploadState, uri, isOnline, error}) {
  if ((upload ?? error)?.errorCode === 'media-unavailable') {
    return 'unconnected';
  }
  if (upload) {
    return upload.state === 'failed' ? 'uploadFailed' : 'queued';
  }
  if (uri) {
    return null;
  }
  if (uploadState !== 'uploaded') {
    return uploadState === 'failed' ? 'notReceived' : 'awaited';
  }
  if (!isOnline) {
    return 'offline';
  }
  return error || uri === null ? 'loadFailed' : null;
}

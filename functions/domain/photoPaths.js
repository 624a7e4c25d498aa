export function getPhotoPath(caseId, photoId) {
  return `cases/${caseId}/${photoId}.jpg`;
}

export function getThumbnailPath(storagePath) {
  return storagePath.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Returns the id of the case that storagePath lies directly under, or null for any other path. */
export function getCaseIdFromPath(storagePath) {
  return /^cases\/([\w-]+)\/\w[\w.-]{0,199}$/.exec(storagePath)?.[1] ?? null;
}

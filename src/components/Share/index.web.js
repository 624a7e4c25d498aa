// Safari reads the object URL asynchronously, after its download prompt.
const OBJECT_URL_LIFETIME_MS = 60000;

/** Resolves to 'shared' or 'dismissed', or to 'copied' in a browser without a share sheet. */
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({text});
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') {
      return 'dismissed';
    }
    throw error;
  }
}

/** Downloads the string content as a UTF-8 file. */
export async function shareFile({fileName, mimeType, content}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** A download belongs to the user, and the app keeps no copy of it. */
export async function deleteSharedFiles() {}

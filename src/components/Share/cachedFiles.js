import {CachesDirectoryPath, exists, readdir, unlink} from 'react-native-fs';
import Share from 'react-native-share';

/** Calls createFile(path) with a vacant path in the cache directory, then opens the share sheet for that file. */
export async function shareCachedFile({fileName, mimeType, createFile}) {
  // react-native-share's Android FileProvider exposes no other private directory.
  const path = `${CachesDirectoryPath}/${fileName}`;
  // On iOS, moveFile rejects an existing destination.
  if (await exists(path)) {
    await unlink(path);
  }
  await createFile(path);
  await Share.open({
    url: `file://${CachesDirectoryPath}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}

/** Deletes every shared PDF and CSV file. They outlive the share sheet, because the receiving app reads them later. */
export async function deleteSharedFiles() {
  const fileNames = await readdir(CachesDirectoryPath).catch(() => []);
  const sharedNames = fileNames.filter(fileName => /\.(csv|pdf)$/.test(fileName));
  await Promise.allSettled(sharedNames.map(fileName => unlink(`${CachesDirectoryPath}/${fileName}`)));
}

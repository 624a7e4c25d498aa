import FileSystem from 'react-native-fs';
import Share from 'react-native-share';

/** Calls createFile(path) with a vacant path in the cache directory, then opens the share sheet for that file. */
export async function shareCachedFile({fileName, mimeType, createFile}) {
  // react-native-share's Android FileProvider exposes no other private directory.
  const directory = FileSystem.CachesDirectoryPath;
  const path = `${directory}/${fileName}`;
  // On an existing path, moveFile fails on iOS and writeFile does not truncate on Android 10 and later.
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
  await createFile(path);
  await Share.open({url: `file://${directory}/${encodeURIComponent(fileName)}`, type: mimeType, failOnCancel: false});
}

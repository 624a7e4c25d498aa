import {randomUUID} from 'node:crypto';
import FileSystem from 'react-native-fs';

/** Writes the temporary files of a picked photo, with the text content in place of image data. */
export async function createPickedPhoto(content = 'photo') {
  const uri = `file://${FileSystem.CachesDirectoryPath}/${randomUUID()}.jpg`;
  const thumbnailUri = `${uri}.thumbnail`;
  await FileSystem.writeFile(uri, content);
  await FileSystem.writeFile(thumbnailUri, `${content} thumbnail`);
  return {uri, thumbnailUri, width: 1600, height: 1200};
}

export async function readUri(uri) {
  return (await fetch(uri)).text();
}

export async function readMedia({services}, path) {
  return readUri(await services.mediaStore.getUrl(path));
}

import {writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import {shareCachedFile} from './cachedFiles';

export {deleteSharedFiles} from './cachedFiles';

/** Resolves to 'shared' or 'dismissed'. The web implementation can also resolve to 'copied'. */
export async function shareText(text) {
  const {success} = await Share.open({message: text, failOnCancel: false});
  return success ? 'shared' : 'dismissed';
}

/** Shares the string content as a UTF-8 file. Resolves when the sheet is dismissed too. */
export function shareFile({fileName, mimeType, content}) {
  return shareCachedFile({fileName, mimeType, createFile: path => writeFile(path, content, 'utf8')});
}

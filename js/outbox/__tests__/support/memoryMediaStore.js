import pLimit from 'p-limit';
import {getCaseIdFromPath} from '../../../../functions/domain/photoPaths';
import {readDocument} from '../../../../test/support/adminDocuments';
import {AppError} from '../../../services/AppError';
import {readUri} from './media';

/** A MediaStore whose contents can be listed. Set isFailing to make every request fail. */
export function createMemoryMediaStore() {
  // Requests complete in order of arrival, including one from a process that was killed.
  const runSerially = pLimit(1);
  const mediaStore = {
    contentsByPath: {},
    isFailing: false,
    upload: (localUri, path) => runSerially(writeFile, localUri, path),
    remove: path => runSerially(deleteFile, path),
  };

  function assertAvailable(path) {
    if (mediaStore.isFailing) {
      throw new AppError('media-failed', `The request for path ${path} failed`, {isTransient: true});
    }
  }

  async function writeFile(localUri, path) {
    assertAvailable(path);
    const content = await readUri(localUri);
    if (!(await readDocument(`cases/${getCaseIdFromPath(path)}`))) {
      throw new AppError('media-refused', `The case of path ${path} does not exist`);
    }
    mediaStore.contentsByPath[path] = content;
  }

  async function deleteFile(path) {
    assertAvailable(path);
    delete mediaStore.contentsByPath[path];
  }

  return mediaStore;
}

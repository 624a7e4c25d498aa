import {normalizeError} from '../../services/normalizeError';
import {settleRequest} from '../../services/settleRequest';
import {appendEntry, buildPhotoEntry} from '../state/entries';
import {isUploadReady} from '../state/uploads';
import {getUploadFiles, getVariantPaths} from './photoFiles';
import {isUploadRefusal, setUploadError} from './uploadErrors';

const TRANSFER_TIMEOUT_MS = 120000;

async function transferFile({session, localFiles}, {path, fileName, sourcePath}) {
  if (sourcePath) {
    await localFiles.downloadFile(await session.getMediaStore().getUrl(sourcePath), fileName);
  }
  const localUri = await localFiles.getFileUri(fileName);
  await session.getMediaStore().upload(localUri, path);
}

/** Queues entry unless the photo was removed, or the user signed out, during the transfer. */
function enqueueResult({session, store}, storagePath, entry) {
  return store.updateQueue(queue =>
    session.isActive() && isUploadReady(queue, storagePath) ? appendEntry(queue, entry) : queue,
  );
}

async function runUpload(context, upload) {
  const {storagePath, entry} = upload;
  try {
    for (const file of getUploadFiles(upload)) {
      await settleRequest(transferFile(context, file), TRANSFER_TIMEOUT_MS);
    }
  } catch (cause) {
    const error = normalizeError(cause);
    // An abandoned attempt must not mark the photo as failed while its retry is running.
    if (!context.session.isAbandoned()) {
      setUploadError(context.store, storagePath, error);
    }
    if (entry.photo && isUploadRefusal(error)) {
      await enqueueResult(context, storagePath, buildPhotoEntry('savePhoto', {...entry.photo, uploadState: 'failed'}));
    }
    throw error;
  }
  setUploadError(context.store, storagePath, null);
  await enqueueResult(context, storagePath, entry);
}

async function runRemoval({session, store}, storagePath) {
  try {
    for (const path of getVariantPaths(storagePath)) {
      await settleRequest(session.getMediaStore().remove(path));
    }
  } catch (error) {
    // A refused removal leaves a file that no document refers to, and the user cannot act on it.
    if (error.isTransient) {
      throw error;
    }
  }
  await store.updateQueue(queue => ({...queue, removals: queue.removals.filter(path => path !== storagePath)}));
}

/** Leaves out uploads with a permanent error, and any chat photo behind another of its thread. */
function getRunnableUploads({queue, uploadErrors}) {
  const uploads = queue.uploads.filter(
    ({storagePath}) => isUploadReady(queue, storagePath) && uploadErrors[storagePath]?.isTransient !== false,
  );
  const findFirstOfThread = ({caseId}) => uploads.find(({entry}) => entry.message?.caseId === caseId);
  return uploads.filter(upload => !upload.entry.message || upload === findFirstOfThread(upload.entry.message));
}

function listUploadTasks(state) {
  return [
    ...getRunnableUploads(state).map(upload => ({key: upload.entry.id, run: context => runUpload(context, upload)})),
    ...state.queue.removals.map(storagePath => ({key: storagePath, run: context => runRemoval(context, storagePath)})),
  ];
}

/** Attempts each upload and removal once. Rejects if any of them failed. */
export async function drainUploads(context) {
  const attemptedKeys = new Set();
  const findNextTask = () => listUploadTasks(context.store.getState()).find(({key}) => !attemptedKeys.has(key));
  const errors = [];
  while (context.session.canRun() && findNextTask()) {
    const {key, run} = findNextTask();
    attemptedKeys.add(key);
    await context.session.runAttempt(session => run({...context, session})).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Reports whether state has an upload or removal that could not run in previousState. */
export function hasNewUploadWork(state, previousState) {
  const previousUploads = getRunnableUploads(previousState);
  return (
    getRunnableUploads(state).some(upload => !previousUploads.includes(upload)) ||
    state.queue.removals.length > previousState.queue.removals.length
  );
}

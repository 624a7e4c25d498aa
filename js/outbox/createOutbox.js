import {onAuthStateChanged} from 'firebase/auth';
import {createMessageOperations} from './messageOperations';
import {createDraftOperations, createPatientOperations, createPhotoOperations} from './operations';
import {createOutboxSession} from './outboxSession';
import {createQueueRunner} from './queueRunner';
import {drainEntries, hasNewEntry} from './replay/drainEntries';
import {scheduleExpiry} from './state/confirmedEntries';
import {createOutboxStore} from './state/outboxStore';
import {releaseRefusedPhotos} from './state/uploads';
import {drainUploads, hasNewUploadWork} from './uploads/drainUploads';
import {deleteOrphanedFiles, deleteReleasedFiles, getQueueFileNames} from './uploads/photoFiles';
import {setUploadError} from './uploads/uploadErrors';

/** Creates the outbox of user. It replays after load(), start() and setConditions({isPaused: false}). */
export function createOutbox({services, localFiles, user}) {
  const store = createOutboxStore(services.storage, user.id);
  const session = createOutboxSession(services, user);
  const context = {store, session, localFiles};
  const entryRunner = createQueueRunner(() => drainEntries(context), session.canRun);
  const uploadRunner = createQueueRunner(() => drainUploads(context), session.canRun);

  store.subscribe((state, previousState) => {
    if (hasNewEntry(state, previousState)) {
      entryRunner.requestRun();
    }
    if (hasNewUploadWork(state, previousState)) {
      uploadRunner.requestRun();
    }
    deleteReleasedFiles(localFiles, previousState.queue, state.queue);
  });

  // If storage is full, the photos stay failed until the next retry.
  const retryRefusedPhotos = () => Promise.allSettled([store.updateQueue(releaseRefusedPhotos)]);

  /** Retries all waiting work without its backoff, if the session can run. */
  function restartQueues() {
    if (session.canRun()) {
      store.setState({uploadErrors: {}});
      retryRefusedPhotos();
    }
    entryRunner.restart();
    uploadRunner.restart();
  }

  function setConditions(changes) {
    session.setConditions(changes);
    restartQueues();
  }

  function retryUpload(storagePath) {
    setUploadError(store, storagePath, null);
    retryRefusedPhotos();
    uploadRunner.restart();
  }

  return {
    store,
    setConditions,
    restartQueues,

    operations: {
      ...createPatientOperations(context),
      ...createDraftOperations(context),
      ...createPhotoOperations(context),
      ...createMessageOperations(context, retryUpload),
      retryUpload,
    },

    async load() {
      await deleteOrphanedFiles(localFiles, getQueueFileNames(await store.loadQueue()));
    },

    /** Returns the function that stops the replay. Operations still store their work afterwards. */
    start() {
      setConditions({isStarted: true});
      const unsubscribe = onAuthStateChanged(services.firebase.auth, restartQueues);
      const cancelExpiry = scheduleExpiry(context);
      return () => {
        cancelExpiry();
        unsubscribe();
        setConditions({isStarted: false});
      };
    },
  };
}

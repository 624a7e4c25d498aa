import {createOutboxStore} from './state/outboxStore';
import {createOutboxFiles, deleteOrphanedFiles} from './uploads/photoFiles';

/** Deletes the queue, unsent text and photos of userId from the device. The outbox must not be replaying. */
export async function deleteOutbox(storage, userId, localFiles = createOutboxFiles(userId)) {
  await createOutboxStore(storage, userId).deleteQueue();
  await deleteOrphanedFiles(localFiles, []);
}

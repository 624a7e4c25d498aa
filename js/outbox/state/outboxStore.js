import * as z from 'zod';
import {createStore} from 'zustand';
import {AppError} from '../../services/AppError';
import {CASE_ENTRY_TYPES, PATIENT_ENTRY_TYPES} from './entries';

const FORMAT_VERSION = 1;
const EMPTY_QUEUE = {version: FORMAT_VERSION, entries: [], uploads: [], attachments: [], removals: [], notices: []};

const entrySchema = z.looseObject({
  id: z.string(),
  type: z.enum([...PATIENT_ENTRY_TYPES, ...CASE_ENTRY_TYPES, 'sendMessage']),
  documentId: z.string(),
  storagePaths: z.array(z.string()),
});

const queueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  entries: z.array(entrySchema),
  uploads: z.array(z.looseObject({storagePath: z.string(), fileId: z.string(), entry: entrySchema})),
  attachments: z.array(z.looseObject({fileId: z.string(), caseId: z.string()})),
  removals: z.array(z.string()),
  notices: z.array(z.looseObject({documentId: z.string()})),
});

/** Deleting the queue also deletes every key that starts with this key and a colon. */
export function getOutboxStorageKey(userId) {
  return `outbox:${userId}`;
}

export function rejectAsStorageFull(cause) {
  return Promise.reject(new AppError('storage-full', `Writing to device storage failed: ${cause.message}`, {cause}));
}

/**
 * Creates the zustand store of one user's outbox. Only state.queue is stored. zustand's persist middleware is not
 * used, because it publishes a state before storing it and does not roll back a failed write.
 */
export function createOutboxStore(storage, userId) {
  const storageKey = getOutboxStorageKey(userId);
  const store = createStore(() => ({queue: EMPTY_QUEUE, confirmedEntries: [], sentCaseIds: [], uploadErrors: {}}));
  let publishedText = null;
  let lastTask = Promise.resolve();

  function runSerially(task) {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  }

  function publishQueue(queue, text) {
    publishedText = text;
    store.setState({queue});
  }

  /** Rejects when the stored text is unreadable or has another format version. */
  async function readQueue() {
    const text = await storage.getItem(storageKey);
    if (text !== publishedText) {
      publishQueue(text === null ? EMPTY_QUEUE : queueSchema.parse(JSON.parse(text)), text);
    }
    return store.getState().queue;
  }

  // A form that is closing in the previous tab or session may still save, so each update starts from the stored text.
  async function updateQueue(buildNextQueue) {
    const queue = await readQueue();
    const nextQueue = buildNextQueue(queue);
    if (nextQueue === queue) {
      return false;
    }
    const text = JSON.stringify(nextQueue);
    await storage.setItem(storageKey, text).catch(rejectAsStorageFull);
    publishQueue(nextQueue, text);
    return true;
  }

  async function archiveQueue() {
    const text = await storage.getItem(storageKey);
    await storage.setItem(`${storageKey}:archive:${Date.now()}`, text).catch(rejectAsStorageFull);
    await storage.removeItem(storageKey);
  }

  async function deleteQueue() {
    const keys = await storage.getAllKeys();
    await storage.removeMany([storageKey, ...keys.filter(key => key.startsWith(`${storageKey}:`))]);
    publishQueue(EMPTY_QUEUE, null);
  }

  return {
    ...store,
    getQueue: () => store.getState().queue,
    loadQueue: () => runSerially(readQueue),
    /** Stores buildNextQueue(queue), then publishes it. Resolves to whether the queue changed. */
    updateQueue: buildNextQueue => runSerially(() => updateQueue(buildNextQueue)),
    archiveQueue: () => runSerially(archiveQueue),
    deleteQueue: () => runSerially(deleteQueue),
  };
}

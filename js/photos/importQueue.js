import {createStore} from 'zustand';
import {normalizeError} from '../services/normalizeError';

export function selectIsProcessing({settledCount, totalCount}) {
  return settledCount < totalCount;
}

/** Creates a store that runs one import at a time, which bounds memory. errorCodes has one entry per failed import. */
export function createImportQueue() {
  let lastImport = Promise.resolve();

  return createStore((set, get) => {
    async function runImport(importPhoto) {
      try {
        await importPhoto();
      } catch (error) {
        set({errorCodes: [...get().errorCodes, normalizeError(error).errorCode]});
      }
      set({settledCount: get().settledCount + 1});
    }

    return {
      settledCount: 0,
      totalCount: 0,
      errorCodes: [],

      enqueue(importPhoto) {
        const isProcessing = selectIsProcessing(get());
        set(isProcessing ? {totalCount: get().totalCount + 1} : {settledCount: 0, totalCount: 1, errorCodes: []});
        lastImport = lastImport.then(() => runImport(importPhoto));
      },

      clearErrors: () => set({errorCodes: []}),
    };
  });
}

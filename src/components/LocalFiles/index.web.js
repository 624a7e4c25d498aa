import {createStore, del, get, keys, set} from 'idb-keyval';

/** Durable private files in the IndexedDB database named directoryName. */
export function createLocalFiles(directoryName) {
  const store = createStore(directoryName, 'files');
  const objectUrlsByFileName = new Map();

  async function downloadFile(url, fileName) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`The download of fileName ${fileName} returned HTTP ${response.status}`);
    }
    // Safari cannot store a Blob in a private window.
    await set(fileName, {bytes: await response.arrayBuffer(), type: response.headers.get('content-type')}, store);
  }

  return {
    copyFile: downloadFile,
    downloadFile,

    async getFileUri(fileName) {
      const {bytes, type} = await get(fileName, store);
      if (!objectUrlsByFileName.has(fileName)) {
        objectUrlsByFileName.set(fileName, URL.createObjectURL(new Blob([bytes], {type})));
      }
      return objectUrlsByFileName.get(fileName);
    },

    async deleteFile(fileName) {
      await del(fileName, store);
      URL.revokeObjectURL(objectUrlsByFileName.get(fileName));
      objectUrlsByFileName.delete(fileName);
    },

    listFileNames: () => keys(store),
  };
}

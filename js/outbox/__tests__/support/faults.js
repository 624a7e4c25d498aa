import {setIsDiskFull} from '../../../../test/nativeModules/fileSystem';

const originalFetch = global.fetch;

export function restoreNetwork() {
  global.fetch = originalFetch;
}

afterEach(() => {
  restoreNetwork();
  setIsDiskFull(false);
});

/** A task that awaits block() resolves reached, and continues after release(). */
export function createBarrier() {
  const barrier = {};
  const released = new Promise(resolve => {
    barrier.release = resolve;
  });
  barrier.reached = new Promise(resolve => {
    barrier.block = () => {
      resolve();
      return released;
    };
  });
  return barrier;
}

export function blockNextSend() {
  const barrier = createBarrier();
  global.fetch = async (url, options) => {
    if (String(url).endsWith('/sendCase')) {
      restoreNetwork();
      await barrier.block();
    }
    return originalFetch(url, options);
  };
  return barrier;
}

export function blockUploads({services: {mediaStore}}) {
  const barrier = createBarrier();
  const {upload} = mediaStore;
  mediaStore.upload = (localUri, path) => barrier.block().then(() => upload(localUri, path));
  return barrier;
}

export function restoreStorage(device) {
  device.interceptWrite = write => write();
}

/** Routes the storage write with the 1-based number writeNumber, counted from now, through handleWrite(write). */
export function interceptWrite(device, writeNumber, handleWrite) {
  let writeCount = 0;
  device.interceptWrite = write => {
    writeCount += 1;
    return writeCount === writeNumber ? handleWrite(write) : write();
  };
}

export function failWrite(device, writeNumber) {
  interceptWrite(device, writeNumber, () => Promise.reject(new Error('SQLITE_FULL: database or disk is full')));
}

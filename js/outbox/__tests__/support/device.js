import {randomUUID} from 'node:crypto';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createDevServices} from '../../../../dev/createDevServices';
import {createLocalFiles} from '../../../../src/components/LocalFiles';
import {TEST_PROJECT} from '../../../../test/support/testProject';
import {signIn} from '../../../account/authentication';
import {createOutbox} from '../../createOutbox';
import {createOutboxSession} from '../../outboxSession';

const WAIT_TIMEOUT_MS = 90000;
const runningDevices = new Set();

afterEach(() => runningDevices.forEach(device => device.terminate()));

export function buildUser({userId, orgId, role, displayName}) {
  return {id: userId, orgId, role, displayName};
}

/** Creates services on the emulators. Assign to modes.media to change how the MediaStore behaves. */
export function createServices(appName = randomUUID()) {
  const modes = {media: 'normal'};
  const storage = createAsyncStorage(appName);
  return {...createDevServices({appName, storage, project: TEST_PROJECT, getMode: name => modes[name]}), modes};
}

export async function createSignedInServices(account) {
  const services = createServices();
  await signIn(services, account);
  return services;
}

export function startSession(services, account) {
  const session = createOutboxSession(services, buildUser(account));
  session.setConditions({isStarted: true});
  return session;
}

/** Wraps service so that its methods have no effect once appProcess has been terminated. */
function bindToProcess(service, appProcess) {
  return new Proxy(service, {
    get:
      (target, methodName) =>
      (...methodArguments) =>
        appProcess.isTerminated
          ? Promise.reject(new Error(`${methodName} was called after termination`))
          : target[methodName](...methodArguments),
  });
}

/**
 * Runs account's outbox without React. The device has the outbox's operations, and keeps its storage and files across
 * restart(). Assign to interceptWrite(write) to control the outbox's storage writes.
 */
export async function launchDevice(account, {isOnline = true, services: givenServices} = {}) {
  const services = givenServices ?? (await createSignedInServices(account));
  const localFiles = createLocalFiles(`${services.firebase.app.name}-${account.userId}`);
  const device = {services, localFiles, isOnline, interceptWrite: write => write()};
  const storage = {
    ...services.storage,
    setItem: async (key, text) => device.interceptWrite(() => services.storage.setItem(key, text)),
  };

  async function startProcess() {
    const appProcess = {isTerminated: false};
    const outbox = createOutbox({
      services: {
        firebase: services.firebase,
        storage: bindToProcess(storage, appProcess),
        mediaStore: bindToProcess(services.mediaStore, appProcess),
      },
      localFiles: bindToProcess(localFiles, appProcess),
      user: buildUser(account),
    });
    await outbox.load();
    const stopOutbox = outbox.start();
    Object.assign(device, outbox.operations, {
      store: outbox.store,
      setIsOnline(nextIsOnline) {
        device.isOnline = nextIsOnline;
        outbox.setConditions({isPaused: !nextIsOnline});
      },
      terminate() {
        appProcess.isTerminated = true;
        stopOutbox();
        runningDevices.delete(device);
      },
    });
    runningDevices.add(device);
    device.setIsOnline(device.isOnline);
  }

  device.restart = () => {
    device.terminate();
    return startProcess();
  };
  await startProcess();
  return device;
}

export function waitForState({store}, isExpected) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`Timed out with the outbox in state ${JSON.stringify(store.getState())}`)),
      WAIT_TIMEOUT_MS,
    );
    const unsubscribe = store.subscribe(checkState);
    function checkState(state) {
      if (isExpected(state)) {
        clearTimeout(timeoutId);
        unsubscribe();
        resolve();
      }
    }
    checkState(store.getState());
  });
}

/** Waits until every entry is confirmed or refused. Uploads may remain. */
export function waitForReplay(device) {
  return waitForState(device, ({queue}) => queue.entries.every(entry => entry.refusal));
}

export function waitUntilEmpty(device) {
  return waitForState(device, ({queue}) => [...queue.entries, ...queue.uploads, ...queue.removals].length === 0);
}

export function reconnectAndDrain(device) {
  device.setIsOnline(true);
  return waitUntilEmpty(device);
}

export function waitForUploadError(device, storagePath) {
  return waitForState(device, ({uploadErrors}) => uploadErrors[storagePath]);
}

import {doc, getDocFromServer} from 'firebase/firestore';

/** Defines window.stopApp(), which unmounts appRoot and resolves once its listeners are unsubscribed. */
export function installStopApp(appRoot, {firestore}) {
  window.stopApp = async () => {
    appRoot.unmount();
    // This read follows the unsubscriptions on one stream, so its refusal shows that the emulator has received them.
    await Promise.allSettled([getDocFromServer(doc(firestore, 'users/nobody'))]);
  };
}

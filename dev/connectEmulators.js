import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

/** Points a Firebase client at host. emulators is the section of that name in a firebase.*.json file. */
export function connectEmulators({auth, firestore, functions}, {host, emulators}) {
  connectAuthEmulator(auth, `http://${host}:${emulators.auth.port}`, {disableWarnings: true});
  connectFirestoreEmulator(firestore, host, emulators.firestore.port);
  connectFunctionsEmulator(functions, host, emulators.functions.port);
}

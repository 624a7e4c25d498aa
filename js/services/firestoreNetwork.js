import {disableNetwork, enableNetwork} from 'firebase/firestore';

/**
 * Stops Firestore's connection attempts, and returns the function that resumes them. Resuming connects immediately,
 * whereas the SDK's own backoff can delay a reconnection by more than 30 s.
 */
export function suspendFirestore({firestore}) {
  disableNetwork(firestore);
  return () => {
    enableNetwork(firestore);
  };
}

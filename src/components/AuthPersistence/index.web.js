import {indexedDBLocalPersistence} from 'firebase/auth';

export function createAuthPersistence() {
  return indexedDBLocalPersistence;
}

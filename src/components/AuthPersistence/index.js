import {getReactNativePersistence} from 'firebase/auth';

export function createAuthPersistence(storage) {
  return getReactNativePersistence(storage);
}

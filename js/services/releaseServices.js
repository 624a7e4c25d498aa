import {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID} from '@env';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createUnconnectedMediaStore} from './adapters/unconnectedMediaStore';
import {createUnconnectedSubscriptionService} from './adapters/unconnectedSubscriptionService';
import {createFirebaseClient} from './firebaseClient';
import {parseFirebaseOptions} from './firebaseOptions';

export function createReleaseServices() {
  const storage = createAsyncStorage('cuspline');
  const options = parseFirebaseOptions({
    FIREBASE_API_KEY: FIREBASE_API_KEY,
    FIREBASE_APP_ID: FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID: FIREBASE_PROJECT_ID,
  });
  const firebase = createFirebaseClient({options, storage});
  return {
    firebase,
    storage,
    mediaStore: createUnconnectedMediaStore(),
    subscriptionService: createUnconnectedSubscriptionService(firebase),
  };
}

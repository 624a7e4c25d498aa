import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import firebaseConfig from '../../firebase.test.json';

export const TEST_PROJECT = {projectId: 'demo-cuspline-test', emulators: firebaseConfig.emulators, host: '127.0.0.1'};

export function createTestApp(appName = randomUUID()) {
  return initializeApp({projectId: TEST_PROJECT.projectId, apiKey: 'demo-api-key'}, appName);
}

import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {TEST_PROJECT} from './testProject';

export function createTestApp(appName = randomUUID()) {
  return initializeApp({projectId: TEST_PROJECT.projectId, apiKey: 'demo-api-key'}, appName);
}

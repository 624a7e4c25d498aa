import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');

export function readJsonFile(path) {
  return JSON.parse(readFileSync(join(ROOT_DIRECTORY, path), 'utf8'));
}

export const FIREBASE_CONFIG_PATH = 'firebase.dev.json';
export const DEV_PROJECT = {
  projectId: 'demo-cuspline',
  host: '127.0.0.1',
  emulators: readJsonFile(FIREBASE_CONFIG_PATH).emulators,
};
export const LOGINS = readJsonFile('dev/logins.json');

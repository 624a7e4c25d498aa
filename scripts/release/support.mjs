import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export const PHONE_PLATFORMS = ['ios', 'android'];

// These stop the Expo CLI from contacting expo.dev, and firebase-admin from probing for a metadata server.
const ENVIRONMENT = {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', METADATA_SERVER_DETECTION: 'none'};

/** Returns the standard output of command, and throws when its exit code is not 0. */
export function runCommand(command, args, workingDirectory) {
  return execFileSync(command, args, {
    cwd: workingDirectory,
    env: ENVIRONMENT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Creates a directory outside the repository that is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'cuspline-'));
  process.on('exit', () => rmSync(directory, {recursive: true}));
  return directory;
}

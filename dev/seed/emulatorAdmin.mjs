import {rm} from 'node:fs/promises';
import {initializeApp} from 'firebase-admin/app';
import {getMediaDirectory} from '../functions/mediaFiles.js';

async function callEmulator({host, emulators}, emulatorName, method, path) {
  const url = `http://${host}:${emulators[emulatorName].port}${path}`;
  const response = await fetch(url, {method}).catch(cause => {
    throw new Error(`The ${emulatorName} emulator is unreachable at ${url}. Start it with "npm run dev".`, {cause});
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned HTTP ${response.status}: ${await response.text()}`);
  }
}

/** Points the default admin app at the emulators of project, so that the seed can never reach a real one. */
export function connectAdminApp({projectId, host, emulators}) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${emulators.firestore.port}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${emulators.auth.port}`;
  initializeApp({projectId});
}

/** Deletes every document, login and media file of project. */
export async function clearProject(project) {
  const projectPath = `/emulator/v1/projects/${project.projectId}`;
  await callEmulator(project, 'firestore', 'DELETE', `${projectPath}/databases/(default)/documents`);
  await callEmulator(project, 'auth', 'DELETE', `${projectPath}/accounts`);
  await rm(getMediaDirectory(project.projectId), {recursive: true, force: true});
}

/** Runs writeData with Firestore triggers disabled; each seeded message would otherwise spawn an emulator process. */
export async function runWithoutTriggers(project, writeData) {
  await callEmulator(project, 'hub', 'PUT', '/functions/disableBackgroundTriggers');
  try {
    await writeData();
  } finally {
    await callEmulator(project, 'hub', 'PUT', '/functions/enableBackgroundTriggers');
  }
}

import {existsSync} from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = COMMAND_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the browser's executable.`);
  }
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      // After a connection error, Firestore's transport probes a Google host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

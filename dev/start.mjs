import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {DEV_PROJECT, FIREBASE_CONFIG_PATH, LOGINS, ROOT_DIRECTORY} from './devProject.mjs';
import {assertPrerequisites} from './launcher/prerequisites.mjs';
import {superviseProcesses} from './launcher/supervisor.mjs';
import {waitForEmulators, waitForUrls} from './launcher/waitForUrls.mjs';

const {projectId, host, emulators} = DEV_PROJECT;
const WEB_PORT = 3000;
const METRO_PORT = 8081;
const DATA_DIRECTORY = 'dev/data';
const EMULATOR_LOG_PATH = `${DATA_DIRECTORY}/emulators.log`;

function getPortsByServerName() {
  const emulatorPorts = Object.entries(emulators)
    .filter(([, {port}]) => port)
    .map(([name, {port}]) => [`${name} emulator`, port]);
  return {
    ...Object.fromEntries(emulatorPorts),
    'firestore emulator WebSocket': emulators.firestore.websocketPort,
    Metro: METRO_PORT,
    'web app': WEB_PORT,
  };
}

function printSummary() {
  const emailWidth = Math.max(...LOGINS.accounts.map(({email}) => email.length));
  console.log(`
Cuspline is ready.

  Web app       http://${host}:${WEB_PORT}
  Phone app     npm run ios, or npm run android, in another terminal
  Dev controls  http://${host}:${WEB_PORT}/dev, or the phone's dev menu
  Emulator log  ${EMULATOR_LOG_PATH}

Logins, all with the password ${LOGINS.password}

${LOGINS.accounts.map(({email, description}) => `  ${email.padEnd(emailWidth)}  ${description}`).join('\n')}

Ctrl-C stops everything and saves the data in ${DATA_DIRECTORY}/.
`);
}

async function startServers(supervisor) {
  await assertPrerequisites(host, getPortsByServerName());
  console.log('Starting the Firebase emulators, Metro and the web app…');
  mkdirSync(join(ROOT_DIRECTORY, DATA_DIRECTORY), {recursive: true});
  // A stop before the import has finished would replace the saved data with a partial export.
  const emulatorsReadyPromise = waitForEmulators(DEV_PROJECT);
  supervisor.startServer(
    `firebase emulators:start --config ${FIREBASE_CONFIG_PATH} --project ${projectId} ` +
      `--import ${DATA_DIRECTORY}/emulators --export-on-exit`,
    {logPath: EMULATOR_LOG_PATH, stoppablePromise: emulatorsReadyPromise},
  );
  supervisor.startServer(`npm start --silent -- --port ${METRO_PORT}`);
  supervisor.startServer(`npm run web --silent -- --port ${WEB_PORT} --stats errors-warnings`);

  await emulatorsReadyPromise;
  await supervisor.runTask('npm run seed --silent -- --if-missing');
  await waitForUrls([`${host}:${METRO_PORT}/status`, `${host}:${WEB_PORT}`], 200);
  printSummary();
}

await superviseProcesses(startServers);

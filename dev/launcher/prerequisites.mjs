import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {promisify} from 'node:util';

const REQUIRED_COMMANDS = [
  {command: 'java', versionFlag: '-version', remedy: 'Install Java 17 or later; the Firestore emulator runs on it.'},
  {
    command: 'firebase',
    versionFlag: '--version',
    remedy: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  },
];

async function findCommandProblem({command, versionFlag, remedy}) {
  try {
    await promisify(execFile)(command, [versionFlag]);
    return null;
  } catch {
    return `"${command} ${versionFlag}" failed. ${remedy}`;
  }
}

async function findPortProblem(host, [serverName, port]) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
    await once(server.close(), 'close');
    return null;
  } catch (error) {
    return `Port ${port} (${serverName}) is unavailable: ${error.code}. "lsof -i :${port}" names the process to stop.`;
  }
}

/** Throws one error that lists every missing command and every busy port. */
export async function assertPrerequisites(host, portsByServerName) {
  const results = await Promise.all([
    ...REQUIRED_COMMANDS.map(findCommandProblem),
    ...Object.entries(portsByServerName).map(entry => findPortProblem(host, entry)),
  ]);
  const problems = results.filter(Boolean);
  if (problems.length > 0) {
    throw new Error(['Cuspline cannot start:', ...problems].join('\n  - '));
  }
}

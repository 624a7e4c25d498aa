import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {ROOT_DIRECTORY} from '../devProject.mjs';

const CHILD_ENVIRONMENT = {METADATA_SERVER_DETECTION: 'none', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'};

/**
 * Starts commandLine in its own process group, so that a terminal's Ctrl-C reaches it only through stop(). The
 * Firebase CLI skips its export when it receives a second signal.
 */
export function startChildProcess(commandLine, output = 'inherit') {
  const [command, ...commandArguments] = commandLine.split(' ');
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    detached: true,
    env: {...process.env, ...CHILD_ENVIRONMENT},
    stdio: ['ignore', output, output],
  });
  const exitPromise = once(child, 'exit').then(([exitCode, signal]) => exitCode ?? signal);
  return {
    /** Resolves to the exit code, or to the name of the terminating signal. */
    waitForExit: () => exitPromise,
    async stop() {
      if (child.exitCode === null && child.signalCode === null) {
        process.kill(-child.pid, 'SIGINT');
      }
      await exitPromise;
    },
  };
}

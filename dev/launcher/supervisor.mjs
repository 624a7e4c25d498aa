import {once} from 'node:events';
import {openSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT_DIRECTORY} from '../devProject.mjs';
import {startChildProcess} from './childProcess.mjs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Calls startProcesses({startServer, runTask}), and then waits for a stop signal, a server's exit or a rejection.
 * It then stops every child process and exits, with code 1 unless a stop signal was the cause.
 */
export async function superviseProcesses(startProcesses) {
  const stopFunctions = [];
  const shutdown = new AbortController();
  const requestShutdown = reason => shutdown.abort(reason);

  function runChild(commandLine, {logPath, stoppablePromise} = {}) {
    shutdown.signal.throwIfAborted();
    const child = startChildProcess(commandLine, logPath && openSync(join(ROOT_DIRECTORY, logPath), 'w'));
    stopFunctions.push(() => Promise.race([stoppablePromise, child.waitForExit()]).finally(child.stop));
    return child.waitForExit();
  }

  function createExitError(commandLine, exitCode, logPath) {
    return new Error(`"${commandLine}" exited with ${exitCode}. See ${logPath ?? 'its output above'}.`);
  }

  STOP_SIGNALS.forEach(signal => process.on(signal, requestShutdown));
  startProcesses({
    /** options.logPath receives the output. The server is not signalled before options.stoppablePromise settles. */
    startServer(commandLine, options = {}) {
      runChild(commandLine, options).then(exitCode =>
        requestShutdown(createExitError(commandLine, exitCode, options.logPath)),
      );
    },
    async runTask(commandLine) {
      const exitCode = await runChild(commandLine);
      if (exitCode !== 0) {
        throw createExitError(commandLine, exitCode);
      }
    },
  }).catch(requestShutdown);

  await once(shutdown.signal, 'abort');
  const {reason} = shutdown.signal;
  const hasFailed = reason instanceof Error;
  console.error(hasFailed ? reason.message : '\nStopping, and saving the emulator data…');
  await Promise.allSettled(stopFunctions.map(stopChild => stopChild()));
  process.exit(hasFailed ? 1 : 0);
}

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30000;

/** Runs one drainQueue() at a time while canRun(), and runs it again with exponential backoff when it rejects. */
export function createQueueRunner(drainQueue, canRun) {
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let backoffTimeoutId;

  async function runDrain() {
    isRunning = true;
    isRunRequested = false;
    try {
      await drainQueue();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;
    if (isRunRequested) {
      requestRun();
    } else if (failureCount > 0 && canRun()) {
      backoffTimeoutId = setTimeout(requestRun, Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS));
    }
  }

  /** Cancels a scheduled retry, and drains now or after the current run. */
  function requestRun() {
    clearTimeout(backoffTimeoutId);
    isRunRequested = true;
    if (!isRunning && canRun()) {
      runDrain();
    }
  }

  return {
    requestRun,
    restart() {
      failureCount = 0;
      requestRun();
    },
  };
}

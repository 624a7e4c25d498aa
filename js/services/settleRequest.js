import {AppError} from './AppError';
import {normalizeError} from './normalizeError';

const REQUEST_TIMEOUT_MS = 20000;

/**
 * Awaits request for at most timeoutMs and rejects with an AppError. Without a connection, Firestore leaves a
 * write pending indefinitely. A request that timed out may still commit, so it must be safe to repeat.
 */
export async function settleRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new AppError('server-unreachable', `No response in ${timeoutMs} ms`, {isTransient: true})),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw normalizeError(error);
  } finally {
    clearTimeout(timeoutId);
  }
}

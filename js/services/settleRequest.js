import {AppError} from './AppError';
import {normalizeError} from './normalizeError';

export const REQUEST_TIMEOUT_MS = 20000;

/**
 * Awaits request for at most REQUEST_TIMEOUT_MS and rejects with an AppError. Without a connection, Firestore leaves a
 * write pending indefinitely. A request that timed out may still commit, so it must be safe to repeat.
 */
export async function settleRequest(request) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new AppError('server-unreachable', `No response in ${REQUEST_TIMEOUT_MS} ms`, {isTransient: true})),
      REQUEST_TIMEOUT_MS,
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

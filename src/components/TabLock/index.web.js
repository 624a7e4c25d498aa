import {useEffect, useState} from 'react';

// A stolen lock is granted at once, while the previous holder is still saving its open form.
const HANDOVER_DELAY_MS = 500;

/** Holds lockName until signal aborts, and queues for it whenever another tab has it. */
async function holdLock({lockName, isTakeover, signal, setLockStatus}) {
  const aborted = new Promise(resolve => signal.addEventListener('abort', resolve));
  const reportStatus = lockStatus => !signal.aborted && setLockStatus(lockStatus);

  async function requestLock(options) {
    let handoverTimeoutId;
    try {
      await navigator.locks.request(lockName, options, async lock => {
        if (lock) {
          handoverTimeoutId = setTimeout(reportStatus, options.steal ? HANDOVER_DELAY_MS : 0, 'held');
          await aborted;
        }
      });
    } catch (error) {
      // AbortError means that another tab stole the lock, or that signal aborted.
      if (error.name !== 'AbortError') {
        throw error;
      }
    } finally {
      clearTimeout(handoverTimeoutId);
    }
  }

  reportStatus('pending');
  await requestLock(isTakeover ? {steal: true} : {ifAvailable: true});
  while (!signal.aborted) {
    reportStatus('blocked');
    await requestLock({signal});
  }
}

/**
 * Holds the Web Lock lockName. lockStatus is 'pending', 'held', 'blocked' while another tab has it, or 'unavailable'
 * when the browser grants no locks, as on plain HTTP.
 */
export function useTabLock(lockName) {
  const [lockStatus, setLockStatus] = useState('pending');
  const [takeoverCount, setTakeoverCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    holdLock({lockName, isTakeover: takeoverCount > 0, signal: controller.signal, setLockStatus}).catch(() =>
      setLockStatus('unavailable'),
    );
    return () => controller.abort();
  }, [lockName, takeoverCount]);

  return {lockStatus, takeOver: () => setTakeoverCount(count => count + 1)};
}

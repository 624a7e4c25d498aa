import {useEffect, useState} from 'react';

/** Reports whether durationMs has passed since the component mounted. */
export function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);
  return hasElapsed;
}

import {useEffect, useEffectEvent} from 'react';

/** handlersByKey maps KeyboardEvent.key values to functions. */
export function useKeyboardShortcuts(handlersByKey) {
  const handleKeyDown = useEffectEvent(event => handlersByKey[event.key]?.());

  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}

import {useEffect, useEffectEvent} from 'react';

/** handlersByKey maps KeyboardEvent.key values to functions. */
export function useKeyboardShortcuts(handlersByKey) {
  const handleKeyDown = useEffectEvent(event => handlersByKey[event.key]?.());

  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}

/** Enter submits, except with Shift, during IME composition, or on a touch keyboard, which has no Shift+Enter. */
export function isSubmitKeyPress({nativeEvent: {key, shiftKey, isComposing}}) {
  return key === 'Enter' && !shiftKey && !isComposing && !window.matchMedia('(pointer: coarse)').matches;
}

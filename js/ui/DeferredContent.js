import {useDeferredValue} from 'react';

/** Mounts children, which lie below the first viewport, after the rest of the screen has been painted. */
export function DeferredContent({children}) {
  return useDeferredValue(true, false) && children;
}

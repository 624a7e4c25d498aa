import {useState} from 'react';

/** Returns value, or the previous one once it becomes nullish, so that a form outlives the deletion of its document. */
export function useLastDefined(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}

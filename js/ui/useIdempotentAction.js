import {useRef} from 'react';
import {generateId} from '../utilities/generateId';
import {useAction} from './useAction';

/**
 * A useAction that adds a requestId to its input. A call can commit after the client has timed out, so the same input
 * keeps its requestId until it succeeds. Different input gets a new one, or the server would ignore it as a retry.
 */
export function useIdempotentAction(performAction, {onSuccess} = {}) {
  const unconfirmedRequestRef = useRef(null);
  const action = useAction(performAction, {
    onSuccess: result => {
      unconfirmedRequestRef.current = null;
      onSuccess?.(result);
    },
  });

  function run(input = {}) {
    const inputKey = JSON.stringify(input);
    if (unconfirmedRequestRef.current?.inputKey !== inputKey) {
      unconfirmedRequestRef.current = {inputKey, requestId: generateId()};
    }
    action.run({...input, requestId: unconfirmedRequestRef.current.requestId});
  }

  return {...action, run};
}

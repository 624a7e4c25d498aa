import {useEffect, useRef, useState} from 'react';
import {useAccount} from '../account/AccountProvider';
import {getOutboxStorageKey} from '../outbox/state/outboxStore';
import {useServices} from '../services/ServicesProvider';

/** Returns [text, setText] for a case's composer, stored on the device per user. */
export function useUnsentText(caseId) {
  const {storage} = useServices();
  const {userId} = useAccount();
  // Account deletion removes every key under the outbox's.
  const storageKey = `${getOutboxStorageKey(userId)}:unsent-text:${caseId}`;
  // null until the stored text has been read.
  const [text, setText] = useState(null);
  const lastWriteRef = useRef(Promise.resolve());

  // A storage failure leaves the text in memory, and sending it then reports the cause.
  useEffect(() => {
    storage
      .getItem(storageKey)
      .catch(() => null)
      .then(storedText => setText(typedText => typedText ?? storedText));
  }, [storage, storageKey]);

  useEffect(() => {
    if (text !== null) {
      // Concurrent native writes can finish in any order.
      lastWriteRef.current = lastWriteRef.current
        .then(() => (text ? storage.setItem(storageKey, text) : storage.removeItem(storageKey)))
        .catch(() => null);
    }
  }, [storage, storageKey, text]);

  return [text ?? '', setText];
}

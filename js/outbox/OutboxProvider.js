import {createContext, useCallback, useContext, useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useTabLock} from '../../src/components/TabLock';
import {useServices} from '../services/ServicesProvider';
import {SplashScreen} from '../ui/screen/SplashScreen';
import {createOutbox} from './createOutbox';
import {OtherTabScreen} from './OtherTabScreen';
import {UnreadableOutboxScreen} from './UnreadableOutboxScreen';
import {UnsupportedBrowserScreen} from './UnsupportedBrowserScreen';
import {createOutboxFiles} from './uploads/photoFiles';
import {useOutboxReplay} from './useOutboxReplay';

const OutboxContext = createContext(null);

function LoadedOutboxProvider({outbox, user, isPaused, children}) {
  useOutboxReplay(outbox, user, isPaused);
  const context = useMemo(() => ({store: outbox.store, operations: outbox.operations, user}), [outbox, user]);
  return <OutboxContext value={context}>{children}</OutboxContext>;
}

function OutboxLoader({user, ...providerProps}) {
  const services = useServices();
  const [outbox] = useState(() => createOutbox({services, user, localFiles: createOutboxFiles(user.id)}));
  const [loadStatus, setLoadStatus] = useState('loading');
  const loadOutbox = useCallback(() => {
    setLoadStatus('loading');
    outbox.load().then(
      () => setLoadStatus('loaded'),
      () => setLoadStatus('failed'),
    );
  }, [outbox]);

  useEffect(loadOutbox, [loadOutbox]);

  if (loadStatus === 'failed') {
    return <UnreadableOutboxScreen onRetry={loadOutbox} archiveQueue={outbox.store.archiveQueue} />;
  }
  return loadStatus === 'loaded' ? (
    <LoadedOutboxProvider outbox={outbox} user={user} {...providerProps} />
  ) : (
    <SplashScreen />
  );
}

/** Renders children once this tab holds the lock on user's outbox and has loaded it. */
export function OutboxProvider({user, onSignOut, ...providerProps}) {
  const {lockStatus, takeOver} = useTabLock(`outbox-${user.id}`);
  if (lockStatus === 'unavailable') {
    return <UnsupportedBrowserScreen onSignOut={onSignOut} />;
  }
  if (lockStatus === 'blocked') {
    return <OtherTabScreen onTakeOver={takeOver} />;
  }
  return lockStatus === 'held' ? <OutboxLoader key={user.id} user={user} {...providerProps} /> : <SplashScreen />;
}

export function useOutboxContext() {
  return useContext(OutboxContext);
}

/** Selects from the outbox's state, and compares the result shallowly. */
export function useOutboxState(selectValue) {
  return useStore(useOutboxContext().store, useShallow(selectValue));
}

/** Returns the operations that docs/offline.md lists. The object is stable. */
export function useOutbox() {
  return useOutboxContext().operations;
}

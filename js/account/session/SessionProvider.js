import {createContext, useContext, useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesProvider';
import {createSessionStore, subscribeToAuthState} from './sessionStore';

const SessionStoreContext = createContext(null);

export function SessionProvider({children}) {
  const {firebase, storage} = useServices();
  const [sessionStore] = useState(() => createSessionStore(storage));

  useEffect(() => subscribeToAuthState(sessionStore, firebase), [sessionStore, firebase]);

  return <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext>;
}

export function useSessionStore() {
  return useContext(SessionStoreContext);
}

export function useIdentity() {
  return useStore(useSessionStore(), ({identity, isRegistering}) => (isRegistering ? null : identity));
}

/** Ignores the stored identity, whose session may have ended since the app last ran. */
export function useConfirmedOrgId() {
  return useStore(useSessionStore(), ({identity, isConfirmed}) => (isConfirmed ? identity?.orgId : undefined));
}

export function useIsDeletingAccount() {
  return useStore(useSessionStore(), state => state.isDeleting);
}

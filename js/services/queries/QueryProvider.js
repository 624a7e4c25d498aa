import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {createContext, useContext, useEffect, useState} from 'react';
import {useServices} from '../ServicesProvider';
import {createQueryScope} from './queryScope';

const ListenerRegistryContext = createContext(null);

/** Provides the server-data cache. Render it with key={scopeId}, so that no account sees another's cache. */
export function QueryProvider({scopeId, children}) {
  const services = useServices();
  const [scope] = useState(() => createQueryScope(services, scopeId));

  useEffect(() => scope.mount(), [scope]);

  return (
    <PersistQueryClientProvider client={scope.queryClient} persistOptions={scope.persistOptions}>
      <ListenerRegistryContext value={scope.listenerRegistry}>{children}</ListenerRegistryContext>
    </PersistQueryClientProvider>
  );
}

export function useListenerRegistry() {
  return useContext(ListenerRegistryContext);
}

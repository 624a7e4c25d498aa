import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({services, children}) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns what the entry point handed in: {firebase, storage, mediaStore, subscriptionService}. */
export function useServices() {
  return useContext(ServicesContext);
}

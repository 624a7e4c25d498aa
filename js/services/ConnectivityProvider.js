import NetInfo from '@react-native-community/netinfo';
import {createContext, useContext, useEffect, useState} from 'react';
import {suspendFirestore} from './firestoreNetwork';
import {useServices} from './ServicesProvider';

// Only isConnected is used. The reachability probe would poll a third-party host.
NetInfo.configure({reachabilityShouldRun: () => false});

const IsOnlineContext = createContext(true);

export function ConnectivityProvider({children}) {
  const {firebase} = useServices();
  const [isOnline, setIsOnline] = useState(true);

  // isConnected is null while the state is unknown.
  useEffect(() => NetInfo.addEventListener(({isConnected}) => setIsOnline(isConnected !== false)), []);
  useEffect(() => (isOnline ? undefined : suspendFirestore(firebase)), [firebase, isOnline]);

  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}

export function useIsOnline() {
  return useContext(IsOnlineContext);
}

import {getStateFromPath as getDefaultStateFromPath} from '@react-navigation/native';
import {createContext, useContext, useEffect, useState} from 'react';
import {Linking} from 'react-native';

const HOME_PATH = '/';
// Captures what follows a web origin or the app's scheme, up to the fragment.
const LINK_PATH_PATTERN = /^(?:https?:\/\/[^/]+|\w+:\/)([^#]*)/;

/** The path at which the next navigator starts. Each account state mounts a navigator of its own. */
export const PendingLinkContext = createContext(undefined);

/** Returns the path of the last link that opened the app, until the user signs out of or is removed from orgId. */
export function usePendingLinkPath(orgId) {
  const [path, setPath] = useState();
  const [previousOrgId, setPreviousOrgId] = useState(orgId);
  if (orgId !== previousOrgId) {
    setPreviousOrgId(orgId);
    if (previousOrgId) {
      setPath(HOME_PATH);
    }
  }

  useEffect(() => {
    const storeLink = url => setPath(url?.match(LINK_PATH_PATTERN)?.[1]);
    Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener('url', ({url}) => storeLink(url));
    return () => subscription.remove();
  }, []);

  return path;
}

/** Returns a NavigationContainer's initialState. Without a pending link it is undefined, which keeps the default. */
export function usePendingLinkState({config, getStateFromPath = getDefaultStateFromPath}) {
  const path = useContext(PendingLinkContext);
  const [state] = useState(() => path && (getStateFromPath(path, config) ?? getStateFromPath(HOME_PATH, config)));
  return state;
}

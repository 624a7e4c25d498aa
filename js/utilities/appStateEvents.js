import {AppState} from 'react-native';

/** Returns the function that unsubscribes. */
export function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function subscribeToForeground(onForeground) {
  return subscribeToAppState(appState => {
    if (appState === 'active') {
      onForeground();
    }
  });
}

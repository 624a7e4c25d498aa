import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** Moves the app to appState, such as 'background' or 'active', and notifies the listeners that are still subscribed. */
export function changeAppState(appState) {
  const {calls, results} = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter((call, index) => results[index].value.remove.mock.calls.length === 0);
  AppState.currentState = appState;
  return act(async () => subscribedCalls.forEach(([, listener]) => listener(appState)));
}

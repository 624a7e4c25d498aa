import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {setLogLevel} from 'firebase/firestore';
import {setDeviceSettings} from '../nativeModules/localize';
import {setIsConnected} from '../nativeModules/netInfo';

configure({asyncUtilTimeout: 30000});

// The SDK logs every refused write, which several tests cause on purpose.
setLogLevel('silent');

// react-query's garbage collection timers would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(() => {
  // Snapshots from the emulators arrive at any time, so state updates cannot be confined to act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  setIsConnected(true);
  setDeviceSettings();
});

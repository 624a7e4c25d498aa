require('@shopify/flash-list/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-fs', () => ({writeFile: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn()}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-print', () => ({printAsync: jest.fn()}));
// The Android implementation calls TurboModuleRegistry.getEnforcing during import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

// The preset reports version 1000.0.0, which makes the stack navigator load InteractionManager.
Object.assign(require('react-native').Platform.constants.reactNativeVersion, {
  major: 0,
  minor: 86,
});

// Node's fetch pool outlives each test file. Synchronous Babel transforms block the event loop
// beyond the emulators' 5 s keep-alive timeout, so a reused socket fails with auth/network-request-failed.
const nodeFetch = global.fetch;
global.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, {...options, headers});
};

require('@shopify/flash-list/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('@react-native-community/datetimepicker', () => require('../nativeModules/dateTimePicker'));
jest.mock('@react-native-community/netinfo', () => require('../nativeModules/netInfo'));
jest.mock('expo-image-manipulator', () => require('../nativeModules/imageManipulator'));
jest.mock('expo-print', () => require('../nativeModules/print'));
jest.mock('react-native-fs', () => require('../nativeModules/fileSystem'));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => require('../nativeModules/imagePicker'));
jest.mock('react-native-localize', () => require('../nativeModules/localize'));
jest.mock('react-native-share', () => require('../nativeModules/share'));

// The preset reports version 1000.0.0, which makes the stack navigator load InteractionManager.
Object.assign(require('react-native').Platform.constants.reactNativeVersion, {major: 0, minor: 86});

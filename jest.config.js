const TEST_MATCH = ['**/*.test.js'];

const createPhoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/js', '<rootDir>/src', '<rootDir>/test/acceptance'],
  testMatch: TEST_MATCH,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
  },
  resolver: '<rootDir>/test/support/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModuleMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupEmulators.js', '<rootDir>/test/support/setupScreens.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|expo|d3-))',
  ],
});

const serverProject = {
  displayName: 'server',
  testEnvironment: 'node',
  roots: [
    '<rootDir>/functions',
    '<rootDir>/test/functions',
    '<rootDir>/test/rules',
    '<rootDir>/test/contracts',
    '<rootDir>/dev',
  ],
  testMatch: TEST_MATCH,
  setupFilesAfterEnv: ['<rootDir>/test/support/setupEmulators.js'],
};

module.exports = {
  // The Firestore emulator re-runs every listener on every commit, so further workers slow each other down.
  maxWorkers: 2,
  testTimeout: 120000,
  workerIdleMemoryLimit: '1500MB',
  projects: [serverProject, ...['ios', 'android'].map(createPhoneProject)],
};

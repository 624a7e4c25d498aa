const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Firestore's react-native build requires XMLHttpRequest; its node build uses gRPC.
// @firebase/util's default build is ESM. The firebase/* entry points only re-export.
// @firebase/auth keeps the react-native condition for getReactNativePersistence.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth$))/;

module.exports = (request, options) => {
  if (NODE_BUILD_PATTERN.test(request)) {
    return resolveReactNative(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  if (`${options.basedir}/${request}`.includes('react-native-worklets')) {
    return resolveReactNative(request, {
      ...options,
      extensions: options.extensions?.filter(extension => !extension.includes('native')),
    });
  }
  return resolveReactNative(request, options);
};

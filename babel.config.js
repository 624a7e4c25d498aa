module.exports = api => {
  const isWeb = api.caller(caller => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', {worklets: false, reanimated: false}]],
    plugins: [
      ['module:react-native-dotenv', {quiet: true}],
      ['react-native-worklets/plugin', {omitNativeOnlyData: isWeb}],
    ],
  };
};

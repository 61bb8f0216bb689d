module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset would add the worklets plugin without options.
    presets: [['babel-preset-expo', { reanimated: false }]],
    // Only a phone's UI thread needs the source text of each worklet.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: isWeb }]],
  };
};

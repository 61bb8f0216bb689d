const { getDefaultConfig } = require('expo/metro-config');

// toastify-react-native requires ten icon families as optional dependencies. Rummage uses only Ionicons.
const UNUSED_ICON_FAMILIES =
  /vector-icons[\\/](AntDesign|Entypo|Feather|FontAwesome5?|Material(Community)?Icons|Octicons|SimpleLineIcons)\.js$/;

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [...config.resolver.blockList, UNUSED_ICON_FAMILIES];
  // Evaluates a module at its first use, so that a launch skips the screens that are not displayed.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };

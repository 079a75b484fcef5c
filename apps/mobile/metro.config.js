const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel's module transform, which React Native and Jest use, emits less bytecode than Expo's getter per export.
// Expo's tree shaking stays off: it is unstable, and reported to crash release builds that use Reanimated.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;

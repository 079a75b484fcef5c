const appMetroConfig = require('@golf/mobile/metro.config.js');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Development builds transform modules exactly as release builds do.
config.transformer.getTransformOptions = appMetroConfig.transformer.getTransformOptions;

module.exports = config;

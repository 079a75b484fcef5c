/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Golf Improvement',
  slug: 'golf-improvement',
  version: '1.0.0',
  scheme: 'golfimprovement',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.golfimprovement.app' },
  android: { package: 'com.golfimprovement.app' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-splash-screen',
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

const iosPreset = require('jest-expo/ios/jest-preset');

// Fixtures hold instants and tests expect calendar dates, so every machine must use one time zone.
process.env.TZ = 'UTC';

/** Packages that publish only ES modules or untranspiled source. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'tinybase',
  'lucide-react-native',
  '@shopify/flash-list',
  '@siteed',
  'd3-',
  'internmap',
  'uuid',
];

// The preset looks for Babel's configuration in the working directory, which is the repository's root.
const [babelJestPath, babelOptions] = iosPreset.transform['\\.[jt]sx?$'];
const babelTransform = [
  babelJestPath,
  { ...babelOptions, presets: [], extends: require.resolve('./babel.config.js') },
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  testTimeout: 120_000,
};

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const testFiles = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

const developmentCode = {
  group: ['**/dev/**', '**/test/**', '@golf/dev-*'],
  message: 'Production code must not import dev/ or test/.',
};
const otherApps = {
  group: ['@golf/mobile/**', '@golf/server/**'],
  message: 'Share code through @golf/domain.',
};
const runtimeModules = {
  group: ['node:*', 'react', 'react-native'],
  message: 'The domain package has no I/O and no React.',
};
const featureModules = {
  group: ['**/features/**', '**/sync/**'],
  message: 'ui/ must not import a feature or the store.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const toolkitBarrel = {
  regex: '^es-toolkit$',
  message: 'Metro bundles the whole barrel. Import each function from es-toolkit/<group>/<name>.',
};
const deviceLibraries = {
  group: [
    'expo-camera',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-iap',
    'expo-image-manipulator',
    'expo-location',
    'expo-network',
    'expo-notifications',
    'expo-secure-store',
    'expo-sharing',
    'expo-sqlite',
    'expo-video',
    'posthog-react-native',
    'react-native-image-picker',
    'react-native-view-shot',
    'react-native-watch-connectivity',
    '@react-native-community/datetimepicker',
    '@react-native-ml-kit/*',
    '@siteed/*',
  ],
  message: 'Only src/adapters imports device libraries.',
};

function restrictImports(files, patterns) {
  return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', '.data', '**/test-results']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.strict] },
  {
    settings: { react: { version: '19.3' }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression:matches([callee.property.name='assert'], [callee.name='assert'])[arguments.0.type='CallExpression']",
          message: "fast-check's assert returns a promise. Await it.",
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['packages/domain/src/**', 'apps/mobile/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Not in every Hermes release. Use sortBy from es-toolkit.' },
        { object: 'Object', property: 'groupBy', message: 'Use groupBy from es-toolkit.' },
        { object: 'Map', property: 'groupBy', message: 'Use groupBy from es-toolkit.' },
      ],
    },
  },
  {
    files: ['apps/server/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'database',
          property: 'transaction',
          message: 'It leaks a connection when begin fails. Use runDatabaseTransaction.',
        },
      ],
    },
  },
  restrictImports(['packages/domain/src/**'], [developmentCode, otherApps, toolkitBarrel, runtimeModules]),
  restrictImports(['apps/server/src/**'], [developmentCode, otherApps]),
  restrictImports(
    ['apps/mobile/**'],
    [developmentCode, otherApps, iconBarrel, toolkitBarrel, deviceLibraries],
  ),
  restrictImports(['apps/mobile/src/adapters/**'], [developmentCode, otherApps, iconBarrel, toolkitBarrel]),
  restrictImports(
    ['apps/mobile/src/ui/**'],
    [developmentCode, otherApps, iconBarrel, toolkitBarrel, deviceLibraries, featureModules],
  ),
);

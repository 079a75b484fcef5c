/** Libraries that reassign no export and have no re-export in an import cycle. `npm run build` checks the cycles. */
const ACYCLIC_PACKAGES = [
  '@shopify/flash-list',
  '@tanstack/query-core',
  '@tanstack/react-query',
  'date-fns',
  'es-toolkit',
  'expo-notifications',
  'lucide-react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-redash',
  'react-native-screens',
  'react-native-svg',
  'react-native-wagmi-charts',
  'react-native-watch-connectivity',
  'uuid',
  'zod',
];

/** Whether `filePath` is in this repository, where ESLint forbids cycles, or in one of `ACYCLIC_PACKAGES`. */
function isAcyclicSource(filePath = '') {
  const packagePath = /.*node_modules\/(.*)/.exec(filePath.replaceAll('\\', '/'))?.[1];
  return packagePath === undefined || ACYCLIC_PACKAGES.some((name) => packagePath.startsWith(`${name}/`));
}

module.exports = { isAcyclicSource };

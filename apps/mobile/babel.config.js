const { isAcyclicSource } = require('./acyclic-sources.js');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: isAcyclicSource,
      // Gesture Handler's Jest mock re-exports a deprecated component, which warns when it is read.
      exclude: (filePath = '') =>
        process.env.NODE_ENV === 'test' && filePath.includes('react-native-gesture-handler'),
      // Compiles each re-export to an assignment instead of a getter, which saves 0.15 MB of bytecode.
      assumptions: {
        constantReexports: true,
        enumerableModuleMeta: true,
        noIncompleteNsImportDetection: true,
      },
    },
  ],
};

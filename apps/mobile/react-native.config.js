module.exports = {
  dependencies: {
    // Its Android module is a leftover template that does not implement its spec, so Gradle cannot compile it.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};

module.exports = {
  dependencies: {
    // The package is for iOS, and its Android stub breaks the Gradle build.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};

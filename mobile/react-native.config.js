// NativeWind's Babel preset needs these installed, but the app never loads them: see metro.config.js.
const notLinked = { platforms: { android: null } };

module.exports = {
  dependencies: { "react-native-reanimated": notLinked, "react-native-worklets": notLinked },
};

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// expo-sqlite's web build is WebAssembly.
config.resolver.assetExts.push("wasm");

// NativeWind's rem is 14 on a phone unless told, which would shrink every 48 dp target.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });

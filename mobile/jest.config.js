const { availableParallelism } = require("node:os");
const preset = require("jest-expo/android/jest-preset");

const SOURCE_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|gifted-charts|nativewind|standard-navigation";

module.exports = {
  ...preset,
  testMatch: ["<rootDir>/**/*.test.ts?(x)"],
  globalSetup: "<rootDir>/test/compile-styles.js",
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1", ...preset.moduleNameMapper },
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES})`],
  // Of two cores, Jest would use one.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // A test file may first compile the whole app and start a database.
  testTimeout: 120_000,
};

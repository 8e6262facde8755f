// Metro compiles the Tailwind classes for a phone. Jest has no Metro, so this does it once for all tests.
const { mkdirSync, writeFileSync } = require("node:fs");
const { dirname } = require("node:path");

module.exports = async ({ rootDir }) => {
  process.env.NATIVEWIND_OS = "android";
  process.env.COMPILED_STYLES = `${rootDir}/.cache/styles.json`;
  const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");
  const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
  const tailwind = require("tailwindcss")(`${rootDir}/tailwind.config.js`);
  const { css } = await require("postcss")([tailwind]).process("@tailwind base; @tailwind utilities;", {
    from: undefined,
  });
  const compiled = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  mkdirSync(dirname(process.env.COMPILED_STYLES), { recursive: true });
  writeFileSync(process.env.COMPILED_STYLES, JSON.stringify(compiled));
};

import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];
const DEVICE = ["react", "react-*", "@react-*", "expo", "expo-*"];
const NOT_ON_A_PHONE = ["@field/server", "node:*"];
const MOBILE_FOLDERS = [
  "app",
  "components",
  "navigation",
  "queries",
  "stores",
  "contexts",
  "locales",
  "utils",
];

/** Dependencies point one way: mobile → sync → core ← server. */
const boundary = (folder, banned, upward = []) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: [
          { name: "dayjs/plugin/timezone", message: "It fails under Hermes: use utcOffsetMinutes." },
          { name: "@expo/vector-icons", message: "The root brings 4 MB of fonts: import one set by path." },
        ],
        patterns: [
          { group: banned, message: "Dependencies point one way: mobile → sync → core ← server." },
          { regex: "\\.\\./(core|sync|server)/src/", message: "Import a workspace by its package name." },
          ...upward,
        ],
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.cache", "**/.expo", "mobile/android", "mobile/ios", "data", "test-results"]),
  expo,
  // The compiler already checks that imports resolve, and far quicker.
  {
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "namespace",
        "named",
        "default",
        "export",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["{core,sync,server}/src/**/*.ts", "mobile/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // These run on the phone, under Hermes.
    files: ["{core,sync}/src/**/*.ts", "mobile/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it: sort a copy." },
        { object: "Object", property: "groupBy", message: "Hermes lacks it." },
        { object: "Map", property: "groupBy", message: "Hermes lacks it." },
      ],
      "no-restricted-globals": ["error", { name: "Iterator", message: "Hermes lacks it." }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]",
          message: "Hermes has no iterator helpers: spread into an array first.",
        },
      ],
    },
  },
  boundary("core", ["@field/*", "node:*", "axios", ...DEVICE]),
  boundary("sync", ["@field/server", "@field/mobile", "node:*", ...DEVICE]),
  boundary("server", ["@field/sync", "@field/mobile", ...DEVICE]),
  boundary("mobile", NOT_ON_A_PHONE),
  MOBILE_FOLDERS.slice(1).map((folder, above) =>
    boundary(`mobile/${folder}`, NOT_ON_A_PHONE, [
      {
        regex: `^(@/|(\\.\\./)+)(${MOBILE_FOLDERS.slice(0, above + 1).join("|")})(/|$)`,
        message: `Inside mobile/, imports point one way: ${MOBILE_FOLDERS.join(" → ")}.`,
      },
    ]),
  ),
);

// Stand-ins for the phone's native modules. Everything above them is the app's own code.
import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { View } from "react-native";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import "react-native-css-interop/dist/runtime/components";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Metro leaves it out of the app.
jest.mock("react-native-reanimated", () => ({}));
jest.mock("@expo/vector-icons/Ionicons", () => "Icon");
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { expoConfig: { version: "0.0.0", extra: { apiUrl: "https://staff.test" } } },
}));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});
jest.mock("expo-sqlite", () => {
  const { openDatabase, deleteDatabase } = jest.requireActual("../../sync/test/device").sqliteFiles();
  return { openDatabaseAsync: openDatabase, deleteDatabaseAsync: deleteDatabase };
});
jest.mock("expo-file-system", () => jest.requireActual("./cacheFolder"));
jest.mock("expo-image", () => ({ Image: {} }));
// Android resolves once its print dialog is open, and never says whether anything was printed.
jest.mock("expo-print", () => ({
  printAsync: jest.fn(async () => undefined),
  printToFileAsync: jest.fn(async ({ html }) => ({
    uri: jest.requireActual("./cacheFolder").cacheFile("Print", ".pdf", html),
    numberOfPages: 1,
  })),
}));
// The user backs out, unless a test has called `chooseDocument`.
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
// Nothing has a size here, so lists and dropdowns are given one.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(4000),
    measureFirstChildLayout: sized(4000),
    measureItemLayout: sized(100),
  };
});
View.prototype.measureInWindow = (report) => report(20, 100, 320, 48);

// The charts and the query cache leave timers running, which would fire in the next file or hold Jest open.
const timers = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (start, _this, args: [any]) => timers[timers.push(start(...args)) - 1],
});
afterAll(() => timers.forEach(clearTimeout));

// Hermes has none.
delete (Intl as any).PluralRules;

injectData(JSON.parse(readFileSync(process.env.COMPILED_STYLES, "utf8")));
configure({ asyncUtilTimeout: 15_000 });

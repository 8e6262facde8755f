// Checks the Android project that `expo prebuild` generates. It needs no Android SDK.
import plugins from "expo/config-plugins.js";
import assert from "node:assert/strict";
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { expo, readJson, ROOT, run } from "./run.js";

const { Manifest } = plugins.AndroidConfig;
const API_URL = "https://staff.example.org";

// In a copy, since prebuild rewrites package.json and would replace a mobile/android that someone is using.
const cwd = join(ROOT, ".cache/prebuild");
rmSync(cwd, { recursive: true, force: true });
for (const path of ["package.json", "app.json", "app.config.js", "assets", "plugins"])
  cpSync(join(ROOT, "mobile", path), join(cwd, path), { recursive: true });
symlinkSync(join(ROOT, "mobile/node_modules"), join(cwd, "node_modules"));
expo(["prebuild", "--platform", "android", "--no-install"], { cwd, stdio: "pipe" });

const generated = (path) => join(cwd, "android", path);
const text = (path) => readFileSync(generated(path), "utf8");
const ownManifest = await Manifest.readAndroidManifestAsync(generated("app/src/main/AndroidManifest.xml"));
const permissionsOf = ({ manifest }) => (manifest["uses-permission"] ?? []).map(({ $ }) => $);
const nameOf = (permission) => permission["android:name"].replace("android.permission.", "");

// Gradle merges in what each library's manifest asks for, less what ours removes.
const libraryManifests = Object.keys(readJson("mobile/package.json").dependencies)
  .map((name) => join(ROOT, "node_modules", name, "android/src/main/AndroidManifest.xml"))
  .filter(existsSync);
assert(libraryManifests.length > 5, "The libraries' manifests were not found");
const libraries = await Promise.all(libraryManifests.map(Manifest.readAndroidManifestAsync));
const own = permissionsOf(ownManifest);
const removed = own.filter((permission) => permission["tools:node"] === "remove").map(nameOf);
const asked = new Set([...own, ...libraries.flatMap(permissionsOf)].map(nameOf));
assert.deepEqual([...asked].filter((name) => !removed.includes(name)).sort(), [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "WRITE_EXTERNAL_STORAGE",
]);
const storage = own.find((permission) => nameOf(permission) === "WRITE_EXTERNAL_STORAGE");
assert.equal(storage["android:maxSdkVersion"], "28");

const application = Manifest.getMainApplicationOrThrow(ownManifest).$;
assert.equal(application["android:allowBackup"], "false");
assert.equal(application["android:usesCleartextTraffic"], "false");
assert.equal(application["android:dataExtractionRules"], "@xml/data_extraction_rules");
const rules = text("app/src/main/res/xml/data_extraction_rules.xml");
assert.match(rules, /<device-transfer>.*<exclude domain="file".*<exclude domain="database"/s);
assert.doesNotMatch(rules, /<include/);

assert.match(text("gradle.properties"), /^AsyncStorage_db_size_in_MB=100$/m);
// This compresses the native libraries in the APK.
assert.match(text("gradle.properties"), /^expo.useLegacyPackaging=true$/m);
assert.match(text("app/src/main/res/values/strings.xml"), /"app_name">Field Staff</);
assert.match(text("app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"), /ic_launcher_foreground/);
assert(readdirSync(generated("app/src/main/res/drawable-xhdpi")).includes("splashscreen_logo.png"));

// The question that Gradle asks.
const autolinking = join(ROOT, "node_modules/expo/bin/autolinking");
const linking = run(
  process.execPath,
  [autolinking, "react-native-config", "--platform", "android", "--json"],
  {
    cwd: join(ROOT, "mobile"),
    stdio: "pipe",
  },
);
const linked = Object.keys(JSON.parse(linking).dependencies);
assert(linked.includes("react-native-screens"), "The linked libraries were not listed");
assert.deepEqual(
  linked.filter((name) => /reanimated|worklets/.test(name)),
  [],
);

const config = expo(["config", "--type", "public", "--json"], { env: { API_URL }, stdio: "pipe" });
assert.equal(JSON.parse(config).extra.apiUrl, API_URL);
console.log("The Android project is as it should be.");

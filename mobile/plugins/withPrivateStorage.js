// The Android settings that app.json has no key for.
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const EVERYTHING = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, "data_extraction_rules.xml"), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      // Android 8 and older allow it unless told. A debug build's manifest turns it back on.
      "android:usesCleartextTraffic": "false",
    });
    // expo-image-picker will not open the camera without this up to Android 9, and never asks after.
    const storage = mod.modResults.manifest["uses-permission"].find(({ $ }) =>
      $["android:name"].endsWith(".WRITE_EXTERNAL_STORAGE"),
    );
    storage.$["android:maxSdkVersion"] = "28";
    return mod;
  });

// The Outbox is in AsyncStorage, which stops at 6 MB unless told.
const withRoomForOutbox = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "100" }],
  "withRoomForOutbox",
);

module.exports = (config) => withRoomForOutbox(withManifest(withRulesFile(config)));

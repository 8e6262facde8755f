// The stand-ins follow ImagePickerModule.kt, ImageLoadTask.kt and ImageManipulatorModule.kt.
import { LIMITS } from "@field/core";
import { waitFor } from "@testing-library/react-native";
import * as mockCache from "@/test/cacheFolder";

const { cachedFiles, cacheFile, File } = mockCache;
const PICTURE = JSON.stringify({ width: 6120, height: 8160 });

/** Android's side. `cameraApp` is the camera, while it is in front. */
const mockAndroid: any = {};

jest.mock("expo-file-system", () => mockCache);
jest.mock("expo", () => ({ reloadAppAsync: async () => mockAndroid.reload() }));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: () => mockAndroid.launchCamera(),
}));
jest.mock("expo-image", () => ({
  Image: {
    loadAsync: ({ uri }, limits) => mockAndroid.decode(uri, limits),
    clearDiskCache: async () => mockAndroid.clearImageCache(),
  },
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: (source) => mockAndroid.manipulate(source) },
}));

Object.assign(mockAndroid, {
  launchCamera() {
    if (mockAndroid.isPickerOpen) return Promise.resolve({ canceled: true, assets: null });
    mockAndroid.isPickerOpen = true;
    const target = new File(cacheFile("ImagePicker", ".jpg", ""));
    return new Promise((resolve) => {
      mockAndroid.cameraApp = {
        shoot: () => target.write(PICTURE),
        /** The picker's `finally`, which also runs when a reload cancels it. */
        release() {
          cachedFiles.delete(target.uri);
          mockAndroid.isPickerOpen = false;
        },
        close() {
          const assets = target.size > 0 ? [{ uri: cacheFile("ImagePicker", ".jpg", PICTURE) }] : null;
          this.release();
          resolve({ canceled: !assets, assets });
        },
      };
    });
  },
  reload() {
    mockAndroid.cameraApp.release();
    mockAndroid.reloaded = true;
  },
  async decode(uri, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const { width, height } = JSON.parse(await new File(uri).text());
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    mockAndroid.decoded.push([width * scale, height * scale]);
    cacheFile("image_manager_disk_cache", "", "a copy");
    return { release() {} };
  },
  clearImageCache: () =>
    cachedFiles.forEach((_, uri) => uri.includes("image_manager_disk_cache") && cachedFiles.delete(uri)),
  manipulate: (source) => ({
    release() {},
    async renderAsync() {
      if (typeof source === "string") await mockAndroid.decode(source);
      async function saveAsync({ compress }) {
        const jpeg = Buffer.alloc(compress > 0.6 ? LIMITS.photoBytes + 1 : 2000);
        return { uri: cacheFile("ImageManipulator", ".jpg", jpeg), base64: jpeg.toString("base64") };
      }
      return { saveAsync, release() {} };
    },
  }),
});

/** A new JavaScript runtime. */
function startApp() {
  let camera;
  jest.isolateModules(() => (camera = jest.requireActual("./camera")));
  return camera;
}

function killApp() {
  mockAndroid.isPickerOpen = false;
  return startApp();
}

async function openCamera(camera) {
  mockAndroid.cameraApp = null;
  const shot = camera.takePhoto();
  await waitFor(() => expect(mockAndroid.cameraApp).not.toBeNull());
  return { shot, cameraApp: mockAndroid.cameraApp };
}

async function expectPhotoTaken(camera) {
  const { shot, cameraApp } = await openCamera(camera);
  cameraApp.shoot();
  cameraApp.close();
  expect(await shot).toHaveLength(2000);
}

beforeEach(() => {
  cachedFiles.clear();
  Object.assign(mockAndroid, { isPickerOpen: false, reloaded: false, decoded: [] });
});

test("50 megapixels are decoded only small, fit the limit, and leave no file", async () => {
  await expectPhotoTaken(startApp());
  expect(mockAndroid.decoded).toEqual([[600, 800]]);
  expect([...cachedFiles.keys()]).toEqual([]);
});

test("a photo taken while the app was dead is recovered, once", async () => {
  const { cameraApp } = await openCamera(startApp());
  cameraApp.shoot();
  const camera = killApp();
  expect(await camera.recoverPhoto()).toHaveLength(2000);
  expect(await camera.recoverPhoto()).toBeNull();
  expect(mockAndroid.reloaded).toBe(false);
});

test("backing out recovers nothing, not even another child's uncollected photo", async () => {
  (await openCamera(startApp())).cameraApp.shoot();
  await openCamera(killApp());
  expect(await killApp().recoverPhoto()).toBeNull();
});

test("when only the activity died, a reload frees the picker and the photo outlives it", async () => {
  const before = startApp();
  (await openCamera(before)).cameraApp.shoot();
  void before.recoverPhoto();
  await waitFor(() => expect(mockAndroid.reloaded).toBe(true));
  const after = startApp();
  expect(await after.recoverPhoto()).toHaveLength(2000);
  await expectPhotoTaken(after);
});

test("storage denied on an old Android counts as a denied camera", async () => {
  jest.spyOn(mockAndroid, "launchCamera").mockRejectedValueOnce({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  expect(await startApp().takePhoto()).toBe("denied");
});

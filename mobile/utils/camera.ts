import { LIMITS } from "@field/core";
import { reloadAppAsync } from "expo";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { deleteCameraFiles, leftPicture } from "./cameraFiles";
import { smallJpeg } from "./jpeg";

/** A JPEG within the limits; null when the user backed out of the camera. */
export type Shot = Uint8Array | "denied" | null;

let awaitingCamera = false;

export async function takePhoto(): Promise<Shot> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  // So that a picture found after a kill can only be this one.
  deleteCameraFiles();
  awaitingCamera = true;
  try {
    const { assets } = await launchCameraAsync({ mediaTypes: "images" });
    return await jpegOf(assets?.[0]?.uri);
  } catch (error) {
    // Up to Android 9 the picker also asks for storage, and throws when that is denied.
    if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
    throw error;
  } finally {
    awaitingCamera = false;
  }
}

/**
 * The photo that was being taken when Android ended the app, once. It comes from the file that the camera wrote:
 * the picker's `getPendingResultAsync` needs a request that is saved in `onDestroy`, which a kill skips.
 */
export async function recoverPhoto(): Promise<Shot> {
  const picture = leftPicture();
  if (!awaitingCamera) return jpegOf(picture?.uri);
  // Only the activity was destroyed. Until a reload the picker waits for it and answers each launch as cancelled.
  // The reload makes it delete its file, and calls this function again.
  picture?.rename("recovered.jpg");
  await reloadAppAsync();
  return new Promise(() => undefined);
}

async function jpegOf(uri: string | undefined): Promise<Uint8Array | null> {
  try {
    if (!uri) return null;
    // Given the file, the manipulator would decode all of it: 200 MB for 50 megapixels.
    const small = await Image.loadAsync({ uri }, { maxWidth: LIMITS.photoSide, maxHeight: LIMITS.photoSide });
    return await smallJpeg(ImageManipulator.manipulate(small)).finally(() => small.release());
  } finally {
    deleteCameraFiles();
    await Image.clearDiskCache();
  }
}

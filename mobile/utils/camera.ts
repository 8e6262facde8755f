import { LIMITS } from "@field/core";
import { toByteArray } from "base64-js";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { deleteCameraFiles } from "./cameraFiles";

const QUALITIES = [0.7, 0.5, 0.3, 0.1];

/** A JPEG within the limits; null when the user backed out of the camera. */
export type Shot = Uint8Array | "denied" | null;

export async function takePhoto(): Promise<Shot> {
  if (!(await requestCameraPermissionsAsync()).granted) return "denied";
  try {
    return await jpegOf(await launchCameraAsync({ mediaTypes: "images" }));
  } catch (error) {
    // Up to Android 9 the picker also asks for storage, and throws when that is denied.
    if ((error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
    throw error;
  }
}

/** The photo that was being taken when Android killed the app, if the system kept it. */
export async function recoverPhoto(): Promise<Shot> {
  const result = await getPendingResultAsync();
  return jpegOf(result && "canceled" in result ? result : null);
}

async function jpegOf(result: ImagePickerResult | null): Promise<Uint8Array | null> {
  const uri = result?.assets?.[0]?.uri;
  try {
    return uri ? await compress(await shrink(uri)) : null;
  } finally {
    deleteCameraFiles();
  }
}

async function shrink(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured once decoded, when the camera's rotation has been applied.
    const whole = await context.renderAsync();
    const { width, height } = whole;
    if (Math.max(width, height) <= LIMITS.photoSide) return whole;
    whole.release();
    const side = width >= height ? { width: LIMITS.photoSide } : { height: LIMITS.photoSide };
    return await context.resize(side).renderAsync();
  } finally {
    context.release();
  }
}

async function compress(image: ImageRef): Promise<Uint8Array> {
  try {
    for (const quality of QUALITIES) {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
      const jpeg = toByteArray(saved.base64 ?? "");
      if (jpeg.length < LIMITS.photoBytes) return jpeg;
    }
    throw new Error("The photo is over the size limit at every quality");
  } finally {
    image.release();
  }
}

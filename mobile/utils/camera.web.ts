import { LIMITS } from "@field/core";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync } from "expo-image-picker";
import type { Shot } from "./camera";
import { smallJpeg } from "./jpeg";

/** A browser opens the camera app or a file chooser, and asks for no permission. */
export async function takePhoto(): Promise<Shot> {
  const asset = (await launchCameraAsync({ mediaTypes: "images" })).assets?.[0];
  if (!asset) return null;
  const { uri, width, height } = asset;
  const picture = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LIMITS.photoSide)
    picture.resize(width >= height ? { width: LIMITS.photoSide } : { height: LIMITS.photoSide });
  return smallJpeg(picture);
}

/** A page that was discarded behind the camera never gets its picture. */
export const recoverPhoto = (): Promise<Shot> => Promise.resolve(null);

import { LIMITS } from "@field/core";
import { toByteArray } from "base64-js";
import { SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";

const QUALITIES = [0.7, 0.5, 0.3, 0.1];

/** The best JPEG of a picture that fits the size limit. It releases the picture. */
export async function smallJpeg(picture: ImageManipulatorContext): Promise<Uint8Array> {
  const image = await picture.renderAsync().finally(() => picture.release());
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

import { Directory, File, Paths } from "expo-file-system";

const PICKER_FOLDER = "ImagePicker";

/** What the camera app wrote for a picker that never collected it. The file stays empty if the user backed out. */
export function leftPicture(): File | undefined {
  const folder = new Directory(Paths.cache, PICKER_FOLDER);
  const files = folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
  // A kill while the picker was copying the picture leaves part of a second file.
  return files.filter(({ size }) => size > 0).sort((a, b) => b.size - a.size)[0];
}

/** Empties the picker's and the manipulator's cache folders, with whatever a killed app left there. */
export function deleteCameraFiles(): void {
  for (const name of [PICKER_FOLDER, "ImageManipulator"]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

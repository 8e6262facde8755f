import { Directory, Paths } from "expo-file-system";

/** Empties the picker's and the manipulator's cache folders, with whatever a killed app left there. */
export function deleteCameraFiles(): void {
  for (const name of ["ImagePicker", "ImageManipulator"]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

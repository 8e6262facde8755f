/** A browser keeps the pictures in memory, so there is no file to delete. */
export function deleteCameraFiles(): void {}

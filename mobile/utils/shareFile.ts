import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const FOLDER = "Shared";

/** Opens the phone's share sheet. The file stays in the cache, since the other app reads it later. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, FOLDER, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Some hold children's names, which must not outlast a sign-out or a deletion. */
export function clearSharedFiles(): void {
  const folder = new Directory(Paths.cache, FOLDER);
  if (folder.exists) folder.delete();
}

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the phone's share sheet. The file stays in the cache, since the other app reads it later. */
export async function shareTextFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./pickFile";

export async function pickFile(mostBytes: number): Promise<PickedFile | null> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  if (!file) return null;
  return { name: file.name, bytes: file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}

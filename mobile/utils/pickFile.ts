import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

export interface PickedFile {
  name: string;
  /** Null for a file over the limit, which is not read. */
  bytes: Uint8Array | null;
}

/** Null when the user backs out. Any type is offered, since Android's apps disagree on a CSV file's. */
export async function pickFile(mostBytes: number): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > mostBytes ? null : await copy.bytes() };
  } finally {
    // The picker's copy in the cache may list children.
    copy.delete();
  }
}

// Stands in for expo-file-system, with the app's cache folder in memory.
import { randomUUID } from "node:crypto";

export const Paths = { cache: { uri: "file:///cache" } };

/** By URI, oldest first. */
export const cachedFiles = new Map<string, Buffer>();

/** Writes as Expo's modules do: under a random name, in a folder of their own. Returns the URI. */
export function cacheFile(folder: string, extension: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, folder, randomUUID() + extension);
  file.write(content);
  return file.uri;
}

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join("/");

export class File {
  uri: string;

  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get exists() {
    return cachedFiles.has(this.uri);
  }

  get size() {
    return cachedFiles.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write("");
  }

  write(content: string | Uint8Array) {
    cachedFiles.set(this.uri, Buffer.from(content as string));
  }

  async bytes() {
    return new Uint8Array(this.read());
  }

  async text() {
    return this.read().toString();
  }

  rename(name: string) {
    const content = this.read();
    this.delete();
    this.uri = this.uri.replace(/[^/]+$/, name);
    this.write(content);
  }

  delete() {
    this.read();
    cachedFiles.delete(this.uri);
  }

  private read() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return cachedFiles.get(this.uri);
  }
}

export class Directory {
  uri: string;

  constructor(...parts) {
    this.uri = uriOf(parts);
  }

  get exists() {
    return [...cachedFiles.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...cachedFiles.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    for (const file of this.list()) file.delete();
  }
}

// Makes a web export fit for a slow link, and for none.
import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import { generateSW } from "workbox-build";

// Quality 11 takes over twice as long, to save 2% more.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

/** Writes sw.js, which keeps every file of the build and answers for nothing else. */
export async function addServiceWorker(folder) {
  const withIntegrity = (entry) => {
    const hash = createHash("sha256").update(readFileSync(join(folder, entry.url)));
    return { ...entry, integrity: `sha256-${hash.digest("base64")}` };
  };
  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: ["**/*.br", "metadata.json"],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // These have a hash in their names, so the copy that the page has just downloaded will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // A server that is upgraded during the download must not leave a mix of two releases.
    manifestTransforms: [(entries) => ({ manifest: entries.map(withIntegrity) })],
    // A new release takes over once it is whole. An open page runs on, and its next load is the new one.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** Writes a .br twin of each large kind of file, which the server sends to browsers that accept it. */
export function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    const path = join(folder, name);
    if (/\.(js|css|ttf|wasm)$/.test(name))
      writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), BROTLI));
  }
}

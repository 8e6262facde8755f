// Everything that a server or a phone has stored, as bytes by place, and a search through it.
import { PGlite } from "@electric-sql/pglite";
import { cpSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Phone } from "./phone";
import type { Server } from "./server";

type Stored = Record<string, Buffer>;

/** Every row of every table. It reads a copy, since the server holds its folder. */
export async function serverTables({ dataDir }: Server): Promise<Stored> {
  const copy = mkdtempSync(join(tmpdir(), "field-staff-copy-"));
  cpSync(join(dataDir, "database"), copy, { recursive: true });
  const db = await PGlite.create(copy);
  try {
    const tables = await db.query<{ name: string }>(
      "select relid::regclass::text as name from pg_stat_user_tables",
    );
    const stored = {};
    for (const { name } of tables.rows)
      stored[name] = Buffer.from(JSON.stringify((await db.query(`select row::text from ${name} row`)).rows));
    return stored;
  } finally {
    await db.close();
    rmSync(copy, { recursive: true });
  }
}

/** Web storage, each SQLite file whole with its free pages, and what the service worker keeps besides the build. */
export async function phoneStorage({ page }: Phone): Promise<Stored> {
  const encoded = await page.evaluate(
    async (build) => {
      const blobs = { webStorage: new Blob([JSON.stringify([localStorage, sessionStorage])]) };
      const folders = [await navigator.storage.getDirectory()];
      for (const folder of folders) {
        for await (const entry of folder.values()) {
          if (entry.kind === "directory") folders.push(entry);
          else blobs[`file ${entry.name}`] = await entry.getFile();
        }
      }
      for (const name of await caches.keys()) {
        const cache = await caches.open(name);
        for (const request of await cache.keys()) {
          const isBuild = build.includes(decodeURI(new URL(request.url).pathname).slice(1));
          if (!isBuild) blobs[`cached ${request.url}`] = await (await cache.match(request)).blob();
        }
      }
      const unread = await indexedDB.databases();
      if (unread.length > 0) throw new Error(`Storage that is not searched: ${JSON.stringify(unread)}`);
      const asUrl = (blob) =>
        new Promise<string>((resolve, reject) => {
          const reader = Object.assign(new FileReader(), {
            onload: () => resolve(reader.result as string),
            onerror: reject,
          });
          reader.readAsDataURL(blob);
        });
      return Promise.all(Object.entries(blobs).map(async ([name, blob]) => [name, await asUrl(blob)]));
    },
    readdirSync("dist/web", { recursive: true }),
  );
  return Object.fromEntries(
    encoded.map(([name, url]) => [name, Buffer.from(url.split(",")[1] ?? "", "base64")]),
  );
}

/** Ignores case, since a name is also kept folded for search. */
export function placesWithText(stored: Stored, text: string): string[] {
  return Object.keys(stored).filter((place) =>
    stored[place].toString("latin1").toLowerCase().includes(text.toLowerCase()),
  );
}

const PIECE = 48;
const HEADERS = 1200;

/** Finds any piece of the picture, raw, in hex or in base64: SQLite splits a photo over pages. */
export function placesWithPhoto(stored: Stored, jpeg: Buffer): string[] {
  const pieces = [];
  for (let at = HEADERS; at + PIECE < jpeg.length; at += 10 * PIECE) {
    const piece = jpeg.subarray(at, at + PIECE);
    // A flat part of a picture is a run of zeros, as is any empty page.
    if (new Set(piece).size < PIECE / 2) continue;
    pieces.push(piece, piece.toString("hex"), piece.toString("base64"));
  }
  return Object.keys(stored).filter((place) => pieces.some((piece) => stored[place].includes(piece)));
}

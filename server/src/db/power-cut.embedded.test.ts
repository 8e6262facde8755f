import * as fs from "node:fs";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { scratchFolder } from "../../test/command";
import { MIGRATIONS, startTestServer } from "../../test/server";
import { openEmbedded } from "./open";

// A disk that keeps, of each file, only what it held at its last fsync.
const disk = vi.hoisted(() => ({
  kept: new Map<string, Buffer>(),
  idOf: ({ ino, birthtimeMs }: fs.Stats) => `${ino}/${birthtimeMs}`,
}));
vi.mock("node:fs", async (original) => {
  const real = await original<typeof fs>();
  const fsyncSync = (descriptor: number) => {
    // Opened anew, since PostgreSQL may have it open for writing alone.
    const stats = real.fstatSync(descriptor);
    if (stats.isFile()) disk.kept.set(disk.idOf(stats), real.readFileSync(`/proc/self/fd/${descriptor}`));
  };
  return { ...real, fsyncSync };
});

function afterPowerCut(folder: string) {
  const copy = scratchFolder();
  for (const name of fs.readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    const stats = fs.statSync(join(folder, name));
    if (stats.isDirectory()) fs.mkdirSync(join(copy, name), { recursive: true });
    else if (disk.kept.has(disk.idOf(stats)))
      fs.writeFileSync(join(copy, name), disk.kept.get(disk.idOf(stats)));
  }
  return copy;
}

test.runIf(process.platform === "linux")("what a trial has answered survives a power cut", async () => {
  const folder = scratchFolder();
  const before = await openEmbedded(folder, MIGRATIONS);
  const { admin } = await startTestServer({ context: { db: before.db } });
  for (const name of ["Biswan", "Rampur"]) await admin.save("centers", { name, district: "Sitapur" });
  const remains = afterPowerCut(folder);
  await before.close();

  const after = await openEmbedded(remains, MIGRATIONS);
  const { rows } = await after.db.execute("select name from centers order by name");
  expect(rows).toEqual([{ name: "Biswan" }, { name: "Rampur" }]);
  await after.close();
});

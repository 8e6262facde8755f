import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { freePort } from "../../test/postgres";
import { lockFolder } from "./folder-lock";

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), "field-staff-lock-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

test("a folder has one holder at a time", async () => {
  const folder = await scratchFolder();
  const unlock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow("Another server is using DATA_DIR");
  await unlock();
  await expect(lockFolder(folder)).resolves.toBeTypeOf("function");
});

test("the lock of a killed server is taken over at once", async () => {
  const folder = await scratchFolder();
  await writeFile(join(folder, "server.lock"), String(await freePort()));
  await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow("Another server");
});

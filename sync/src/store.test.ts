import { TABLE_NAMES, TABLES } from "@field/core";
import { openEngine } from "@field/sync";
import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { manualTimers, memoryStorage, sqliteFiles, testPorts } from "../test/device";
import { diceOf } from "../test/dice";
import { linkTo } from "../test/link";
import { matcher, whereSql } from "./filter";
import { Store } from "./store";

const fixture = (name: string) => readFileSync(new URL(`../test/fixtures/${name}`, import.meta.url), "utf8");

/** A phone as version 1 left it: a mark and a photo pending, and a mark discarded. Never edit the fixtures. */
async function versionOnePhone() {
  const { session, fileName, asyncStorage } = JSON.parse(fixture("version-1.json"));
  const storage = memoryStorage(
    new Map(Object.entries(asyncStorage).map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const disk = sqliteFiles();
  const db = await disk.openDatabase(fileName);
  await db.execAsync(fixture("version-1.sql"));
  const link = linkTo({ request: () => Promise.reject(new Error("Network Error")) });
  const timers = manualTimers(() => Date.parse("2026-01-07T04:30:00Z"));
  const ports = testPorts({ ...disk, storage, timers, http: { client: link.client, nativeGzip: false } });
  return { storage, db, link, open: () => openEngine(ports, session) };
}

describe("after an app upgrade", () => {
  test.for(["kept", "lost"])("a version 1 phone opens with its work, with AsyncStorage %s", async (fate) => {
    const { storage, link, open } = await versionOnePhone();
    if (fate === "lost") storage.values.clear();
    const engine = await open();
    expect(engine.status).toMatchObject({ downloaded: true, pending: 2, discarded: fate === "kept" ? 1 : 0 });
    const [batch] = await engine.read("batches");
    const marks = await engine.read("attendance", { batchId: batch.id, date: "2026-01-06" });
    expect(marks.map(({ status }) => status)).toEqual(["present", "excused"]);
    expect(
      Buffer.from(await engine.readPhoto({ id: marks[1].studentId, photoPath: null })).includes("portrait"),
    ).toBe(true);
    expect(await engine.read("groups")).toEqual([]);

    await engine.sync();
    expect(link.calls[0].body.items).toEqual([
      { id: expect.any(String), table: "attendance", op: "insert", payload: marks[1] },
    ]);
  });

  test("an older app refuses what a newer one wrote, and leaves it whole", async () => {
    const newerStore = await versionOnePhone();
    await newerStore.db.execAsync("PRAGMA user_version = 99");
    await expect(newerStore.open()).rejects.toThrow("store was written by a newer app");

    const { storage, open } = await versionOnePhone();
    for (const [key, text] of storage.values)
      storage.values.set(key, text.replace('"version":1', '"version":99'));
    const before = new Map(storage.values);
    await expect(open()).rejects.toThrow("Outbox was written by a newer app");
    expect(storage.values).toEqual(before);
  });
});

describe("reading", () => {
  test("every declared filter uses an index", async () => {
    const { db } = await Store.open(await sqliteFiles().openDatabase("store.db"));
    for (const table of TABLE_NAMES) {
      for (const field of ["id", ...(TABLES[table]["indexed"] ?? [])]) {
        for (const condition of ["a", ["a", "b"], { from: "a" }]) {
          const { where, params } = whereSql(table, { [field]: condition });
          const [plan] = await db.getAllAsync<any>(
            `EXPLAIN QUERY PLAN SELECT json FROM "${table}" WHERE ${where}`,
            params,
          );
          expect(plan.detail, `${table}.${field}`).toMatch(/^SEARCH/);
        }
      }
    }
  });

  test("a filter finds the same rows in SQL and in memory", async () => {
    const store = await Store.open(await sqliteFiles().openDatabase("store.db"));
    const marks = ["2026-01-05", "2026-01-06", "2026-01-07"].flatMap((date) => [
      { batchId: "b", groupId: null, studentId: "o'neil", date },
      { batchId: null, groupId: "g", studentId: "ज़ोया", date },
    ]);
    await store.put("attendance", marks as any);
    for (const [filter, count] of [
      [{}, 6],
      [{ batchId: "b", groupId: undefined }, 3],
      [{ studentId: ["ज़ोया", "o'neil"], date: "2026-01-06" }, 2],
      [{ groupId: ["g"], date: { from: "2026-01-06" } }, 2],
      [{ date: { from: "2026-01-05", to: "2026-01-06" } }, 4],
      [{ batchId: [] }, 0],
    ] as const) {
      const found = await store.read("attendance", filter);
      expect(found).toHaveLength(count);
      expect(new Set(found)).toEqual(new Set(marks.filter(matcher(filter))));
    }
  });
});

test("rewriting the personal tables removes the copies that SQLite leaves of a blanked row", async () => {
  const lingering = [];
  for (let seed = 0; seed < 30; seed += 1) {
    const [dice, disk] = [diceOf(seed), sqliteFiles()];
    const store = await Store.open(await disk.openDatabase("store.db"));
    const holdsName = () => disk.files.get("store.db").serialize().includes("Secret");
    const rows: any[] = Array.from({ length: 300 }, (_, index) => ({
      id: dice.uuid(),
      name: index % 2 ? "Child" : "Secret",
      guardianName: "x".repeat(dice.below(200)),
    }));
    for (let edits = 0; edits < 6; edits += 1) await store.put("students", edits ? dice.some(rows) : rows);
    await store.put(
      "students",
      rows.filter(({ name }) => name === "Secret").map(({ id }): any => ({ id })),
    );
    lingering.push(holdsName());
    await store.rewritePersonalTables();
    expect(holdsName()).toBe(false);
    expect(await store.read("students", {})).toHaveLength(300);
  }
  expect(lingering).toContain(true);
});

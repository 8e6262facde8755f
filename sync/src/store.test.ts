import { TABLE_NAMES, TABLES } from "@field/core";
import { describe, expect, test } from "vitest";
import { sqliteFiles } from "../test/device";
import { diceOf } from "../test/dice";
import { matcher, whereSql } from "./filter";
import { Store } from "./store";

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
    await store.rewrite(["students"]);
    expect(holdsName()).toBe(false);
    expect(await store.read("students", {})).toHaveLength(300);
  }
  expect(lingering).toContain(true);
});

// Writes a WorkingSet back. A row lies in its own table while it is live, and otherwise in `removed_rows`.
import { fieldOf, placeIdOf, type KeyFields, type WritableTable } from "@field/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { insertRows, writeTogether, type Planning } from "../../db/json";
import { removedRows } from "../../db/schema";
import { hasKeyAmong, keyColumns, SQL_TABLES } from "../../db/synced";
import { searchFieldsOf } from "../search";
import { recordMoves } from "./consequences";
import type { Outcome, WorkingSet } from "./working-set";

function asRemoved({ table, key, after: row }: Outcome, stamp: number): object {
  const placeId = fieldOf(row, "centerId") ?? (placeIdOf(row as KeyFields) || null);
  return { table, key, id: row.id, placeId, studentId: fieldOf(row, "studentId"), row, stamp };
}

function writesOf(table: WritableTable, outcomes: Outcome[], stamp: number): SQL[] {
  const keysOf = (test: (outcome: Outcome) => boolean): string[] =>
    outcomes.filter(test).map(({ key }) => key);
  const rows = outcomes.flatMap(({ table: name, after, live }) =>
    live ? Object.assign({ stamp }, after, name === "students" && searchFieldsOf(after.name)) : [],
  );
  const removed = outcomes.flatMap((outcome) => (outcome.live ? [] : asRemoved(outcome, stamp)));
  const leaving = keysOf(({ live, wasLive }) => wasLive && !live);
  const returning = keysOf(({ live, wasRemoved }) => wasRemoved && live);
  return [
    rows.length > 0 && insertRows(SQL_TABLES[table], rows, keyColumns(table)),
    removed.length > 0 && insertRows(removedRows, removed, [removedRows.key, removedRows.table]),
    leaving.length > 0 && sql`delete from ${SQL_TABLES[table]} where ${hasKeyAmong(table, leaving)}`,
    returning.length > 0 &&
      sql`delete from ${removedRows} where "table" = ${table} and key = any(${sql.param(returning)}::text[])`,
  ].filter((write) => write !== false);
}

/** `also` are writes to other tables, which share the statement. */
export async function storeSet(
  tx: Db,
  set: WorkingSet,
  stamp: number,
  also: SQL[] = [],
  planning: Planning = {},
): Promise<void> {
  const outcomes = set.outcomes();
  const writes = [...new Set(outcomes.map(({ table }) => table))].flatMap((table) =>
    writesOf(
      table,
      outcomes.filter((outcome) => outcome.table === table),
      stamp,
    ),
  );
  await writeTogether(tx, [...writes, ...also], planning);
  await recordMoves(tx, set.writes, outcomes, stamp);
}

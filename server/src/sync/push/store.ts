import { foldName, keyOf, type WritableTable } from "@field/core";
import { and, eq, ne } from "drizzle-orm";
import type { Db } from "../../db/database";
import { insertRows, isAmong, writeTogether } from "../../db/json";
import { assessments, departures, receipts, students, users } from "../../db/schema";
import { keyColumns, SQL_TABLES } from "../../db/synced";
import { consequencesOf } from "./consequences";
import type { Receipt } from "./load";
import type { WorkingSet } from "./working-set";

/** The last version of each written row, ready for its table. */
function finalRows(set: WorkingSet, stamp: number): Map<WritableTable, Map<string, object>> {
  const tables = new Map<WritableTable, Map<string, object>>();
  for (const { table, after } of set.writes) {
    const row = { ...after, stamp, ...(table === "students" && { searchName: foldName(after.name) }) };
    tables.set(table, (tables.get(table) ?? new Map<string, object>()).set(keyOf(table, after), row));
  }
  return tables;
}

export async function storePush(tx: Db, set: WorkingSet, issued: Receipt[], stamp: number): Promise<void> {
  const writes = [...finalRows(set, stamp)].map(([table, rows]) =>
    insertRows(SQL_TABLES[table], [...rows.values()], keyColumns(table)),
  );
  if (issued.length > 0) writes.push(insertRows(receipts, issued));

  const { arrivals, departures: left, reassigned } = consequencesOf(set);
  if (left.size > 0) {
    const rows = [...left.values()].map((departure) => ({ ...departure, stamp }));
    writes.push(insertRows(departures, rows, [departures.placeId, departures.studentId]));
  }
  await writeTogether(tx, writes);

  if (arrivals.size > 0) {
    await tx
      .update(students)
      .set({ stamp })
      .where(and(isAmong(students.id, arrivals), ne(students.stamp, stamp)));
    await tx
      .update(assessments)
      .set({ stamp })
      .where(and(isAmong(assessments.studentId, arrivals), ne(assessments.stamp, stamp)));
  }
  for (const role of ["volunteer", "tutor"] as const) {
    if (reassigned[role].length === 0) continue;
    await tx
      .update(users)
      .set({ resetStamp: stamp })
      .where(and(isAmong(users.id, reassigned[role]), eq(users.role, role)));
  }
}

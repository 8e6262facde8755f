// Fills a WorkingSet. All the lookups of one round go in one statement.
import { declarationOf, TABLE_NAMES, type TableName } from "@field/core";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { asList, isAmong, readTogether, selectList, type Columns, type Planning } from "../../db/json";
import { attendance, lapses, merges, removedRows } from "../../db/schema";
import { hasKeyAmong, SQL_TABLES } from "../../db/synced";
import type { Lapse, Merge, Stored, WorkingSet } from "./working-set";

/** `enrolment` takes the key of an enrolment, or of a membership's group and student. */
export type Lookup =
  | [table: TableName, by: "key" | "id" | "studentId" | "batchId" | "enrolment" | "subject", value: string]
  | [table: "merges" | "lapses", by: "id", value: string];

interface Lookups {
  table: Lookup[0];
  by: Lookup[1];
  values: string[];
}

const columnsOf = (table: Lookup[0]): Columns =>
  getTableColumns(table === "merges" ? merges : table === "lapses" ? lapses : SQL_TABLES[table]);

const SELECTS = Object.fromEntries(
  [...TABLE_NAMES, "merges" as const, "lapses" as const].map((name) => {
    const { stamp, placeId, ...columns } = columnsOf(name);
    return [name, sql`select ${selectList(columns)} from ${columns.id?.table}`];
  }),
);

function inPairs(place: unknown, student: unknown, keys: string[]): SQL {
  const part = (at: number): SQL => sql`${sql.param(keys.map((key) => key.split("/")[at]))}::uuid[]`;
  return sql`(${place}, ${student}) in (select * from unnest(${part(0)}, ${part(1)}))`;
}

function liveRows(table: Lookup[0], by: Lookup[1], values: string[]): SQL {
  const columns = columnsOf(table);
  const place = table === "attendance" ? attendance.placeId : (columns.placeId ?? columns.batchId);
  if (by === "key") return hasKeyAmong(table as TableName, values);
  if (by === "enrolment") return inPairs(place, columns.studentId, values);
  if (by === "subject") return sql`${columns.subject} = any(${sql.param(values)}::text[])`;
  return isAmong(sql`${by === "batchId" ? place : columns[by]}`, values);
}

function removed(table: TableName, by: Lookup[1], values: string[]): SQL {
  const { key, id, studentId, placeId } = removedRows;
  const where =
    by === "key"
      ? sql`${key} = any(${sql.param(values)}::text[])`
      : by === "enrolment"
        ? inPairs(placeId, studentId, values)
        : isAmong(by === "id" ? id : by === "studentId" ? studentId : placeId, values);
  return sql`select "table", "row" from ${removedRows} where "table" = ${table} and ${where}`;
}

type Found = { [Table in TableName]?: Stored[Table][] } & {
  merges?: Merge[];
  lapses?: Lapse[];
  removed?: { table: TableName; row: Stored[TableName] }[];
};

/** Asks `wanted` again after each round, until it names nothing new. `also` rides on the first statement. */
export async function fill<Also extends object>(
  tx: Db,
  set: WorkingSet,
  wanted: () => Iterable<Lookup>,
  also: { [Name in keyof Also]: SQL<Also[Name]> },
  planning: Planning = {},
): Promise<Also> {
  const asked: { [Table in Lookup[0]]?: { [By in Lookup[1]]?: Set<string> } } = {};
  let first: Also | undefined;
  for (;;) {
    const round = new Map<Set<string>, Lookups>();
    for (const [table, by, value] of wanted()) {
      const known = ((asked[table] ??= {})[by] ??= new Set());
      if (known.has(value)) continue;
      known.add(value);
      if (!round.get(known)?.values.push(value)) round.set(known, { table, by, values: [value] });
    }
    if (first && round.size === 0) return first;
    const lists = { ...listsOf(round.values()), ...(!first && also) };
    const found = await readTogether<Found & Also>(tx, lists as never, first ? {} : planning);
    first ??= found;
    for (const table of TABLE_NAMES) for (const row of found[table] ?? []) set.load(table, row, false);
    for (const { table, row } of found.removed ?? []) set.load(table, row, true);
    for (const merge of found.merges ?? []) set.merges.set(merge.id, merge);
    set.lapses.push(...(found.lapses ?? []));
  }
}

function listsOf(round: Iterable<Lookups>): Record<string, SQL> {
  const selects: Record<string, SQL[]> = {};
  for (const { table, by, values } of round) {
    (selects[table] ??= []).push(sql`${SELECTS[table]} where ${liveRows(table, by, values)}`);
    if (table !== "merges" && table !== "lapses" && declarationOf(table).deletable)
      (selects.removed ??= []).push(removed(table, by, values));
  }
  return Object.fromEntries(
    Object.entries(selects).map(([name, parts]) => [name, asList(sql.join(parts, sql` union all `))]),
  );
}

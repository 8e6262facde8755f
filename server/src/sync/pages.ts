// Cuts a selection of rows into pages, table by table and in key order. That order is stable while others
// write, and follows the indexes.
import {
  compareText,
  keyOf,
  LIMITS,
  placeIdOf,
  type Mark,
  type PullReply,
  TABLE_NAMES,
  type Reach,
  type Rows,
  type RowSets,
  type TableName,
} from "@field/core";
import { and, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { hiddenFields, visibleTo } from "../access/visibility";
import type { Db } from "../db/database";
import { asList, readList } from "../db/json";
import { hasKeyAfter, isKeyOf, keyColumns, SQL_TABLES, wireList } from "../db/synced";
import { ApiError } from "../http/api";

const positionSchema = z
  .object({
    /** The change clock's value before the first page. */
    cursor: z.int().min(0).max(Date.UTC(9999, 0)),
    reset: z.boolean(),
    table: z.enum(TABLE_NAMES),
    after: z.string().nullable(),
  })
  .refine(({ table, after }) => after === null || isKeyOf(table, after));

export type Position = z.output<typeof positionSchema>;

/** Which rows of each table are wanted; a table left out is skipped. `visibleTo` always applies as well. */
export type Selection = Partial<Record<TableName, SQL>>;

export function firstPosition(cursor: number, reset: boolean): Position {
  return { cursor, reset, table: "programs", after: null };
}

export function positionOf(token: string): Position {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(token, "base64url").toString()));
  } catch {
    throw new ApiError(400, "invalid_page");
  }
}

const tokenOf = (position: Position): string => Buffer.from(JSON.stringify(position)).toString("base64url");

// About 64 KB once compressed: a page must get through a bad link well inside a time-out.
const PAGE_BYTES = 64_000;
const COMPACT_MARK_BYTES = 12;
const MARK_BYTES = 36;
const LEAST_ROW_BYTES = 40;
const JSON_COMPRESSION = 4;

function leastBytes(table: TableName, compact: boolean): number {
  if (table !== "attendance") return LEAST_ROW_BYTES;
  return compact ? COMPACT_MARK_BYTES : MARK_BYTES;
}

type Page = Pick<PullReply, "changes" | "nextPage">;

/** A student's marks go side by side: gzip looks back only 32 KB, less than one large roll. */
function pageOf(changes: Partial<RowSets>, nextPage: string | null): Page {
  const runOf = (mark: Mark): string => placeIdOf(mark) + mark.studentId;
  changes.attendance?.sort((a, b) => compareText(runOf(a), runOf(b)));
  return { changes, nextPage };
}

export async function readPage(
  tx: Db,
  reach: Reach,
  selection: Selection,
  start: Position,
  compact: boolean,
): Promise<Page> {
  const changes: Partial<Record<TableName, Rows[TableName][]>> = {};
  const page = (nextPage: string | null): Page => pageOf(changes as Partial<RowSets>, nextPage);
  let rowsLeft: number = LIMITS.pageRows;
  let bytesLeft = PAGE_BYTES;

  for (const table of TABLE_NAMES.slice(TABLE_NAMES.indexOf(start.table))) {
    if (!selection[table]) continue;
    let after = table === start.table ? start.after : null;
    const least = leastBytes(table, compact);
    const without = table === "attendance" && compact ? ["id"] : hiddenFields(reach, table);
    // One more than can fit shows whether another page follows.
    const limit = Math.min(rowsLeft, Math.ceil(Math.max(0, bytesLeft) / least)) + 1;
    const rows = await readList<Rows[TableName]>(
      tx,
      asList(sql`select ${wireList(table, without)} from ${SQL_TABLES[table]}
        where ${and(selection[table], visibleTo(reach, table), after ? hasKeyAfter(table, after) : undefined)}
        order by ${sql.join(keyColumns(table), sql`, `)} limit ${limit}`),
    );
    for (const row of rows) {
      if (rowsLeft === 0 || bytesLeft <= 0) return page(tokenOf({ ...start, table, after }));
      (changes[table] ??= []).push(row);
      after = keyOf(table, row);
      rowsLeft -= 1;
      bytesLeft -=
        table === "attendance"
          ? least
          : Math.max(least, Buffer.byteLength(JSON.stringify(row)) / JSON_COMPRESSION);
    }
  }
  return page(null);
}

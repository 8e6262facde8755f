// Cuts selections of rows into pages. The order is stable while others write, and follows the indexes.
import {
  compareText,
  fields,
  keyOf,
  placeIdOf,
  TABLE_NAMES,
  type KeyFields,
  type Mark,
  type PullReply,
  type RowSets,
  type TableName,
} from "@field/core";
import { and, lte, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { hiddenFields, visibleTo, type Sight } from "../access/visibility";
import type { Db } from "../db/database";
import { asList, readList } from "../db/json";
import { hasKeyAfter, isKeyOf, keyColumns, SQL_TABLES, wireList } from "../db/synced";
import { ApiError } from "../http/api";
import { PageBudget, type PageForm } from "./page-budget";

/** These go student by student, so that a page names each student once. Other tables go one by one, in key order. */
const BY_STUDENT: TableName[] = ["students", "groupMembers", "enrolments", "assessments"];
const SECTIONS = TABLE_NAMES.flatMap((table) =>
  table === "students" ? [BY_STUDENT] : BY_STUDENT.includes(table) ? [] : [[table]],
);
/** Each of those tables is read this far ahead, since nothing says how far the others will let it go. */
const READ_AHEAD = 1200;

const bookmarkSchema = z
  .object({ table: z.enum(TABLE_NAMES), key: z.string(), studentId: fields.id.nullable() })
  .refine(
    ({ table, key, studentId }) => isKeyOf(table, key) && BY_STUDENT.includes(table) === (studentId !== null),
  );

const positionSchema = z.object({
  /** The change clock's value and the date before the first page. */
  cursor: z.int().min(0).max(Date.UTC(9999, 0)),
  today: fields.day,
  reset: z.boolean(),
  /** Which selection is being sent, and the last row that was. */
  pass: z.int().min(0).max(1),
  after: bookmarkSchema.nullable(),
});

export type PagePosition = z.output<typeof positionSchema>;
type Bookmark = z.output<typeof bookmarkSchema>;

/** Which rows of each table are wanted; a table left out is skipped. `visibleTo` always applies as well. */
export type Selection = Partial<Record<TableName, SQL>>;

export function positionOf(token: string): PagePosition {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(token, "base64url").toString()));
  } catch {
    throw new ApiError(400, "invalid_page");
  }
}

const tokenOf = (position: PagePosition): string =>
  Buffer.from(JSON.stringify(position)).toString("base64url");

function studentColumn(table: TableName): PgColumn {
  const columns = SQL_TABLES[table];
  return "studentId" in columns ? columns.studentId : columns.id;
}

function bookmarkOf(table: TableName, row: KeyFields): Bookmark {
  return {
    table,
    key: keyOf(table, row),
    studentId: BY_STUDENT.includes(table) ? (row.studentId ?? row.id ?? null) : null,
  };
}

const inOrder = (a: Bookmark, b: Bookmark): number =>
  compareText(a.studentId ?? "", b.studentId ?? "") ||
  BY_STUDENT.indexOf(a.table) - BY_STUDENT.indexOf(b.table) ||
  compareText(a.key, b.key);

function isAfter(table: TableName, { table: lastTable, key, studentId }: Bookmark): SQL {
  if (!studentId) return hasKeyAfter(table, key);
  const student = studentColumn(table);
  const ofSameStudent =
    table === lastTable ? hasKeyAfter(table, key) : BY_STUDENT.indexOf(table) > BY_STUDENT.indexOf(lastTable);
  return sql`${student} >= ${studentId} and (${student} > ${studentId} or ${ofSameStudent})`;
}

interface Reading {
  tx: Db;
  sight: Sight;
  form: PageForm;
  budget: PageBudget;
}

/** A section's rows in order. It reads one more than can fit, which shows whether another page follows. */
async function* rowsOf(
  { tx, sight, form, budget }: Reading,
  selection: Selection,
  section: TableName[],
  after: Bookmark | null,
): AsyncIterable<{ bookmark: Bookmark; row: KeyFields }[]> {
  for (;;) {
    const found = [];
    /** Past this row, some table has rows that are still unread. */
    let horizon: Bookmark | undefined;
    for (const table of section.filter((name) => selection[name]).reverse()) {
      const byStudent = section === BY_STUDENT;
      const limit = Math.min(budget.roomFor(table) + 1, byStudent ? READ_AHEAD : Infinity);
      const without = table === "attendance" && form !== "plain" ? ["id"] : hiddenFields(sight, table);
      const order = [...(byStudent ? [studentColumn(table)] : []), ...keyColumns(table)];
      const studentRange = { firstId: after?.studentId, lastId: horizon?.studentId };
      const where = and(
        selection[table],
        visibleTo({ ...sight, studentRange }, table),
        after ? isAfter(table, after) : undefined,
        horizon && lte(studentColumn(table), horizon.studentId),
      );
      const rows = await readList<KeyFields>(
        tx,
        asList(sql`select ${wireList(table, without)} from ${SQL_TABLES[table]} where ${where}
          order by ${sql.join(order, sql`, `)} limit ${limit}`),
      );
      const read = rows.map((row) => ({ bookmark: bookmarkOf(table, row), row }));
      const last = read[limit - 1]?.bookmark;
      if (last && (!horizon || inOrder(last, horizon) < 0)) horizon = last;
      found.push(read);
    }
    yield found
      .flat()
      .filter(({ bookmark }) => !horizon || inOrder(bookmark, horizon) <= 0)
      .sort((a, b) => inOrder(a.bookmark, b.bookmark));
    if (!horizon) return;
    after = horizon;
  }
}

type Page = Pick<PullReply, "changes" | "nextPage" | "todayReady">;

/** Sends the selections one after the other. Of two, the first is what today's rolls need. */
export async function readPage(
  tx: Db,
  sight: Sight,
  passes: Selection[],
  start: PagePosition,
  form: PageForm,
): Promise<Page> {
  const changes: Partial<Record<TableName, KeyFields[]>> = {};
  const budget = new PageBudget(form);
  let { pass, after } = start;

  function page(nextPage: string | null): Page {
    // A student's marks go side by side: gzip looks back only 32 KB, less than one large roll.
    const runOf = (mark: KeyFields): string => placeIdOf(mark) + (mark as Mark).studentId;
    if (form !== "columns") changes.attendance?.sort((a, b) => compareText(runOf(a), runOf(b)));
    return {
      changes: changes as Partial<RowSets>,
      nextPage,
      ...(passes.length > 1 && pass > 0 && { todayReady: true }),
    };
  }

  for (; pass < passes.length; pass += 1, after = null) {
    const resumed = after;
    const first = resumed ? SECTIONS.findIndex((section) => section.includes(resumed.table)) : 0;
    for (const section of SECTIONS.slice(first)) {
      const from = section === SECTIONS[first] ? resumed : null;
      for await (const rows of rowsOf({ tx, sight, form, budget }, passes[pass] ?? {}, section, from)) {
        for (const { bookmark, row } of rows) {
          if (budget.roomFor(bookmark.table) === 0) return page(tokenOf({ ...start, pass, after }));
          (changes[bookmark.table] ??= []).push(row);
          budget.spend(bookmark.table, row);
          after = bookmark;
        }
      }
    }
  }
  return page(null);
}

// Rows fetched on demand. They stay in memory, so a director's phone stores no child's record.
import {
  blanksOf,
  keyOf,
  matchesSearch,
  personalTo,
  TABLE_NAMES,
  type Rows,
  type Student,
  type TableName,
} from "@field/core";
import type { Connection } from "./connection";
import { RequestError } from "./errors";
import { matcher } from "./filter";
import type { Outbox } from "./outbox";
import { edited, layOver, type Row, type RowEdit } from "./overlay";
import { fetchPage } from "./pages";
import type { Filter, RowSource, SliceRequest } from "./types";

const KEPT_SLICES = 20;

type Fetched = Map<TableName, Map<string, Row>>;

interface Slice extends RowSource {
  rowAt(table: TableName, key: string): Row | undefined;
}

export class Slices {
  /** The most recently loaded last. */
  private readonly byRequest = new Map<string, Slice>();
  /** What the server has answered since the first slice was asked for. A slice shows those after its own start. */
  private answers: RowEdit[] | null = null;

  constructor(private readonly local: { outbox: Outbox; erased: Set<string> }) {}

  async load(connection: Connection, request: SliceRequest): Promise<RowSource> {
    const name = JSON.stringify(request, Object.keys(request).sort());
    const answersBefore = (this.answers ??= []).length;
    try {
      const slice = this.sliceOf(request, await fetchPages(connection, request), answersBefore);
      this.byRequest.delete(name);
      this.byRequest.set(name, slice);
      for (const stale of [...this.byRequest.keys()].slice(0, -KEPT_SLICES)) this.byRequest.delete(stale);
      return slice;
    } catch (error) {
      const unanswered = error instanceof RequestError && !["refused", "signed_out"].includes(error.failure);
      const earlier = this.byRequest.get(name);
      if (unanswered && earlier) return earlier;
      this.byRequest.delete(name);
      throw error;
    }
  }

  /** The row as the latest slice that has it shows it. */
  rowAt(table: TableName, key: string): Row | undefined {
    return [...this.byRequest.values()].reduce<Row | undefined>(
      (found, slice) => slice.rowAt(table, key) ?? found,
      undefined,
    );
  }

  noteAnswers(edits: RowEdit[]): void {
    this.answers?.push(...edits);
  }

  clear(): void {
    this.byRequest.clear();
  }

  private sliceOf(request: SliceRequest, fetched: Fetched, answersBefore: number): Slice {
    const { outbox, erased } = this.local;
    let answersSeen = answersBefore;
    const rowsOf = (table: TableName): Map<string, Row> => {
      for (const edit of this.answers?.slice(answersSeen) ?? []) {
        const [rows, key] = [fetched.get(edit.table), keyOf(edit.table, edit.row)];
        const row = edited(rows?.get(key), edit);
        if (!row) rows?.delete(key);
        else if (belongs(edit.table, row)) rows?.set(key, row);
      }
      answersSeen = this.answers?.length ?? 0;
      return fetched.get(table) ?? new Map();
    };
    const belongs = (table: TableName, row: Row): boolean =>
      fetched.get(table)?.has(keyOf(table, row)) || isAskedFor(request, table, row);

    return {
      rowAt: (table, key) => rowsOf(table).get(key),
      async read<Table extends TableName>(table: Table, filter: Filter<Table> = {}) {
        const matches = matcher(filter);
        const wanted = (row: Row): boolean => matches(row) && belongs(table, row);
        return layOver(table, [...rowsOf(table).values()], outbox.edits, wanted).map((row) =>
          erased.has(personalTo(table, row) ?? "") ? { ...row, ...blanksOf(table) } : row,
        ) as Rows[Table][];
      },
    };
  }
}

/** Whether a row made on this phone would be in the slice, had the server had it. */
function isAskedFor({ q, from, to, tables, ...ids }: SliceRequest, table: TableName, row: Row): boolean {
  if (tables && !tables.includes(table)) return false;
  if (q !== undefined) return table === "students" && matchesSearch(row as Student, q);
  if (table === "students" && row.id === ids.studentId) return true;
  return matcher({ ...ids, date: "date" in row ? { from, to } : undefined })(row);
}

async function fetchPages(connection: Connection, { tables, ...query }: SliceRequest): Promise<Fetched> {
  const fetched: Fetched = new Map(TABLE_NAMES.map((table) => [table, new Map()]));
  let page: string | undefined;
  do {
    const reply = await fetchPage(connection, "/sync/slice", { ...query, tables: tables?.join(","), page });
    for (const [table, rows] of fetched) {
      for (const row of reply.changes[table] ?? []) rows.set(keyOf(table, row), row);
    }
    page = reply.nextPage ?? undefined;
  } while (page);
  return fetched;
}

// Rows fetched on demand. They stay in memory, so a director's phone stores no child's record.
import {
  keyOf,
  matchesSearch,
  TABLE_NAMES,
  toInstant,
  type Rows,
  type Student,
  type TableName,
} from "@field/core";
import type { Connection } from "./connection";
import { latestEdits, layOver, type Edit, type Row } from "./edits";
import { blanked, isErased } from "./erasure";
import { ApiError } from "./errors";
import { matcher } from "./filter";
import type { Local } from "./local";
import { fetchPage } from "./pages";
import type { Filter, Slice, SliceRequest } from "./types";

const KEPT_SLICES = 20;

type Fetched = Map<TableName, Map<string, Row>>;

interface HeldSlice extends Slice {
  rowAt(table: TableName, key: string): Row | undefined;
}

export class Slices {
  /** By request, the most recently loaded last. */
  private readonly held = new Map<string, HeldSlice>();
  /** What the server has answered since the first slice was asked for. A slice shows those after its own start. */
  private answers: Edit[] | null = null;

  constructor(private readonly local: Pick<Local, "outbox" | "clock" | "erased">) {}

  async load(connection: Connection, request: SliceRequest): Promise<Slice> {
    const name = JSON.stringify(request, Object.keys(request).sort());
    const answersBefore = (this.answers ??= []).length;
    try {
      const slice = this.sliceOf(request, await fetchPages(connection, request), answersBefore);
      this.held.delete(name);
      this.held.set(name, slice);
      for (const stale of [...this.held.keys()].slice(0, -KEPT_SLICES)) this.held.delete(stale);
      return slice;
    } catch (error) {
      const unanswered = error instanceof ApiError && !["refused", "signed_out"].includes(error.failure);
      const earlier = this.held.get(name);
      if (unanswered && earlier) return earlier;
      this.held.delete(name);
      throw error;
    }
  }

  /** The row as the latest slice that has it shows it. */
  rowAt(table: TableName, key: string): Row | undefined {
    return [...this.held.values()].reduce<Row | undefined>(
      (found, slice) => slice.rowAt(table, key) ?? found,
      undefined,
    );
  }

  noteAnswers(edits: Edit[]): void {
    this.answers?.push(...edits);
  }

  clear(): void {
    this.held.clear();
  }

  private sliceOf(request: SliceRequest, fetched: Fetched, answersBefore: number): HeldSlice {
    const { outbox, clock, erased } = this.local;
    let answersSeen = answersBefore;
    const rowsOf = (table: TableName): Map<string, Row> => {
      for (const [edited, latest] of latestEdits(this.answers?.slice(answersSeen) ?? [])) {
        for (const [key, { row, gone }] of latest) {
          if (gone) fetched.get(edited)?.delete(key);
          else if (belongs(edited, row)) fetched.get(edited)?.set(key, row);
        }
      }
      answersSeen = this.answers?.length ?? 0;
      return fetched.get(table) ?? new Map();
    };
    const belongs = (table: TableName, row: Row): boolean =>
      fetched.get(table)?.has(keyOf(table, row)) || isAskedFor(request, table, row);

    return {
      loadedAt: toInstant(clock.now()),
      rowAt: (table, key) => rowsOf(table).get(key),
      async read<Table extends TableName>(table: Table, filter: Filter<Table> = {}) {
        const matches = matcher(filter);
        const rows = [...rowsOf(table).values()].filter(matches);
        const shown = layOver(
          table,
          rows,
          outbox.edits.get(table),
          (row) => matches(row) && belongs(table, row),
        );
        return shown.map((row) =>
          isErased(table, row, erased) ? blanked(table, row) : row,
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

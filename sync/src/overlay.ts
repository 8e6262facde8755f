// Changes laid over rows, field by field.
import { keyOf, pickFields, type Enrolment, type KeyFields, type Rows, type TableName } from "@field/core";
import type { Content, RowContent } from "./items";

export type Row = Rows[TableName];

/** What becomes of the row with this one's key. */
export interface RowEdit {
  table: TableName;
  row: Row;
  gone?: boolean;
  /** Only these fields change. The rest of `row` is shown when there is no row to change. */
  changed?: string[];
}

export type EditsByKey = Map<TableName, Map<string, RowEdit>>;

export function editOf({ table, op, payload: row, changed }: RowContent): RowEdit {
  // Enrolling someone who turns out to be in the batch changes nothing.
  const enrols = table === "enrolments" && op === "insert" && (row as Enrolment).completion === "enrolled";
  return { table, row, gone: op === "delete", changed: enrols ? [] : changed };
}

export function edited(stored: Row | undefined, { row, gone, changed }: RowEdit): Row | undefined {
  if (gone) return undefined;
  if (!changed || !stored) return row;
  const isLater = changed.length > 0 && row.updatedAt > stored.updatedAt;
  return { ...stored, ...pickFields(row, isLater ? [...changed, "updatedAt"] : changed) } as Row;
}

/** One edit for each row, which does what all of its edits do in order. */
export function mergedEdits(edits: Iterable<RowEdit>): EditsByKey {
  const tables: EditsByKey = new Map();
  for (const edit of edits) {
    const merged = tables.get(edit.table) ?? new Map<string, RowEdit>();
    const key = keyOf(edit.table, edit.row);
    const earlier = merged.get(key);
    tables.set(edit.table, merged.set(key, earlier ? followedBy(earlier, edit) : edit));
  }
  return tables;
}

function followedBy(earlier: RowEdit, later: RowEdit): RowEdit {
  const row = edited(earlier.gone ? undefined : earlier.row, later);
  if (!row) return later;
  const changed = earlier.changed && later.changed && [...earlier.changed, ...later.changed];
  return { table: later.table, row, changed };
}

/** The rows that are hidden along with a removed one. */
const DEPENDANTS: Partial<Record<TableName | "photos", TableName[]>> = {
  batches: ["enrolments", "sessionLogs", "followUps"],
  enrolments: ["attendance", "followUps"],
};

/** The tables whose reads an item can change. */
export const affectedTables = ({ table, op }: Content): (TableName | "photos")[] =>
  op === "delete" ? [table, ...(DEPENDANTS[table] ?? [])] : [table];

function isOrphaned(table: TableName, row: KeyFields, edits: EditsByKey): boolean {
  const isRemoved = (parent: TableName, key: KeyFields): boolean =>
    Boolean(DEPENDANTS[parent]?.includes(table) && edits.get(parent)?.get(keyOf(parent, key))?.gone);
  return isRemoved("batches", { id: row.batchId }) || isRemoved("enrolments", row);
}

/** Those that are `wanted` of `rows` as they stand after `edits`, and of the rows that the edits add. */
export function layOver(
  table: TableName,
  rows: Row[],
  edits: EditsByKey,
  wanted: (row: Row) => boolean,
): Row[] {
  const unapplied = new Map(edits.get(table));
  const shown = rows.flatMap((row) => {
    const key = unapplied.size > 0 ? keyOf(table, row) : "";
    const edit = unapplied.get(key);
    unapplied.delete(key);
    return edit ? (edited(row, edit) ?? []) : row;
  });
  for (const { row, gone } of unapplied.values()) if (!gone) shown.push(row);
  return shown.filter((row) => wanted(row) && !isOrphaned(table, row, edits));
}

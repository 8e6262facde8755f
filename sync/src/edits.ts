import { keyOf, type Rows, type TableName } from "@field/core";

export type Row = Rows[TableName];

/** A row to show in place of the one with its key or, when `gone`, to hide. */
export interface Edit {
  table: TableName;
  row: Row;
  gone: boolean;
}

/** The last edit of each row. */
export function latestEdits(edits: Iterable<Edit>): Map<TableName, Map<string, Edit>> {
  const tables = new Map<TableName, Map<string, Edit>>();
  for (const edit of edits) {
    const latest = tables.get(edit.table) ?? new Map<string, Edit>();
    tables.set(edit.table, latest.set(keyOf(edit.table, edit.row), edit));
  }
  return tables;
}

/** `rows` as they stand after `edits`, which may add a row that is `wanted`. */
export function layOver(
  table: TableName,
  rows: Row[],
  edits: ReadonlyMap<string, Edit> | undefined,
  wanted: (row: Row) => boolean,
): Row[] {
  if (!edits) return rows;
  const edited = [...edits.values()].filter(({ row, gone }) => !gone && wanted(row)).map(({ row }) => row);
  return rows.filter((row) => !edits.has(keyOf(table, row))).concat(edited);
}

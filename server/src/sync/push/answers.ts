import {
  fieldOf,
  keyOf,
  withCompanions,
  type PushResult,
  type Rows,
  type TableName,
  type WritableTable,
} from "@field/core";
import { and } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { loadViewer } from "../../access/viewer";
import { hiddenFields, visibleTo } from "../../access/visibility";
import type { Db } from "../../db/database";
import { readTogether } from "../../db/json";
import { hasKeyAmong, rowsWhere, SERVER_ONLY } from "../../db/synced";
import { snapshot } from "../../db/transactions";
import type { WriteRequest } from "./parse";
import type { Receipt } from "./receipts";

type Row = Rows[WritableTable];

export interface Judged {
  receipt: Receipt;
  request?: WriteRequest;
  /** Set when the item was accepted just now. The rows of refusals and repeats are looked up. */
  accepted?: { row?: Row };
  retry?: true;
}

const without = (row: Row, fields: readonly string[]): Row =>
  Object.fromEntries(Object.entries(row).filter(([name]) => !fields.includes(name))) as Row;

/** Whether the server changed something that the user wrote. */
function differsFrom({ table, payload, changed }: WriteRequest, row: Row): boolean {
  const written = changed ? ["id", ...withCompanions(table, changed)] : Object.keys(payload);
  return written.some(
    (name) =>
      name in row && name in payload && !isDeepStrictEqual(fieldOf(payload, name), fieldOf(row, name)),
  );
}

/** The rows behind these receipts that the user may see now, by table and key. */
async function visibleRows(db: Db, userId: string, asked: Receipt[]): Promise<Map<string, Row>> {
  const keys = new Map<WritableTable, Set<string>>();
  for (const { table, rowKey } of asked) {
    if (table && rowKey) keys.set(table, (keys.get(table) ?? new Set<string>()).add(rowKey));
  }
  if (keys.size === 0) return new Map();
  return snapshot(db, async (tx) => {
    const { reach } = await loadViewer(tx, userId);
    const lists = [...keys].map(
      ([table, wanted]) =>
        [table, rowsWhere(table, and(hasKeyAmong(table, wanted), visibleTo(reach, table)))] as const,
    );
    const found: Record<string, Row[]> = await readTogether(tx, Object.fromEntries(lists));
    return new Map(
      (Object.entries(found) as [TableName, Row[]][]).flatMap(([table, rows]) =>
        rows.map(
          (row) => [`${table}/${keyOf(table, row)}`, without(row, hiddenFields(reach, table))] as const,
        ),
      ),
    );
  });
}

/** Tells the phone, for each item, what it must hold now. */
export async function answer(db: Db, userId: string, items: Judged[]): Promise<PushResult[]> {
  const current = await visibleRows(
    db,
    userId,
    items.flatMap(({ receipt, accepted }) => (accepted ? [] : receipt)),
  );
  return items.map(({ receipt, request, accepted, retry }): PushResult => {
    const { itemId: id, result, reason, field, lost, updatedAt } = receipt;
    const row = accepted ? accepted.row : current.get(`${receipt.table}/${receipt.rowKey}`);
    if (result === "forbidden")
      return { id, result, reason: reason ?? undefined, field: field ?? undefined, row, retry };
    const said = { id, result, ...(lost && { lost }), ...(updatedAt && { updatedAt }) };
    const deletes = request?.op === "delete";
    if (!row) return accepted && deletes ? said : { ...said, gone: true };
    // After a repeat, the row may have moved on since the answer that was lost.
    const news = result === "conflict" || deletes || !request || differsFrom(request, row);
    return news ? { ...said, row: without(row, [...SERVER_ONLY, "deleted"]) } : said;
  });
}

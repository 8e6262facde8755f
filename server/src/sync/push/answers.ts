import { keyOf, type PushResult, type Rows, type TableName, type WritableTable } from "@field/core";
import { and } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import { loadViewer } from "../../access/viewer";
import { visibleTo } from "../../access/visibility";
import type { Db } from "../../db/database";
import { readTogether } from "../../db/json";
import { hasKeyAmong, rowsWhere } from "../../db/synced";
import { snapshot } from "../../db/transactions";
import type { Receipt } from "./load";

export interface Outcome {
  receipt: Receipt;
  payload: unknown;
  deletes: boolean;
  /** The row as this item left it. Missing for refusals and repeats, whose row is looked up. */
  accepted?: Rows[WritableTable] & { deleted?: boolean };
}

function differsFrom(payload: unknown, row: object): boolean {
  const written = Object(payload) as Record<string, unknown>;
  return Object.entries(row).some(
    ([name, value]) => name in written && !isDeepStrictEqual(written[name], value),
  );
}

/** The rows behind these receipts that the user may see now, by table and key. */
async function visibleRows(
  db: Db,
  userId: string,
  asked: Receipt[],
): Promise<Map<string, Rows[WritableTable]>> {
  const keys = new Map<WritableTable, Set<string>>();
  for (const { table, rowKey } of asked) {
    if (table && rowKey) keys.set(table, (keys.get(table) ?? new Set<string>()).add(rowKey));
  }
  if (keys.size === 0) return new Map();
  const found: Record<string, Rows[WritableTable][]> = await snapshot(db, async (tx) => {
    const { reach } = await loadViewer(tx, userId);
    const lists = [...keys].map(
      ([table, wanted]) =>
        [table, rowsWhere(table, and(hasKeyAmong(table, wanted), visibleTo(reach, table)))] as const,
    );
    return readTogether(tx, Object.fromEntries(lists));
  });
  return new Map(
    Object.entries(found).flatMap(([table, rows]) =>
      rows.map((row) => [`${table}/${keyOf(table as TableName, row)}`, row] as const),
    ),
  );
}

/** Tells the phone, for each item, what it must hold now. */
export async function answer(db: Db, userId: string, outcomes: Outcome[]): Promise<PushResult[]> {
  const current = await visibleRows(
    db,
    userId,
    outcomes.filter(({ accepted }) => !accepted).map(({ receipt }) => receipt),
  );
  return outcomes.map(({ receipt, payload, deletes, accepted }): PushResult => {
    const { itemId: id, result, reason, field } = receipt;
    if (accepted) {
      const { deleted, ...row } = accepted;
      return !deleted && differsFrom(payload, row)
        ? { id, result, row: row as Rows[WritableTable] }
        : { id, result };
    }
    const row = current.get(`${receipt.table}/${receipt.rowKey}`);
    if (result !== "ok") return { id, result, reason: reason ?? undefined, field: field ?? undefined, row };
    // A repeat: the row may have moved on since the answer that was lost.
    if (!row) return { id, result, gone: true };
    return deletes || differsFrom(payload, row) ? { id, result, row } : { id, result };
  });
}

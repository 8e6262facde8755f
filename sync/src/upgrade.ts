// What an older app left behind knows fewer tables and fields than this one.
import { declarationOf, isWritableTable, TABLE_NAMES, writtenFields, type TableName } from "@field/core";
import type { z } from "zod";
import type { Item } from "./items";
import { afresh, type Store } from "./store";
import { fieldSql } from "./store-schema";

const SIGNATURE = TABLE_NAMES.map((table) =>
  isWritableTable(table) ? `${table}(${writtenFields(table).join()})` : table,
).join();

/** What each optional field is when left out. */
function defaultsOf(table: TableName): Record<string, unknown> {
  const fields = Object.entries<z.ZodType>(declarationOf(table).schema?.shape ?? {});
  const parsed = fields.map(([name, field]) => [name, field.safeParse(undefined).data] as const);
  return Object.fromEntries(parsed.filter(([, value]) => value !== undefined));
}

/**
 * An older app moved its cursor past rows that it had no table for, so its copy is replaced at the next sync.
 * That may be a week away, so until then its rows get the new fields' defaults.
 */
export async function upgradeStore(store: Store): Promise<void> {
  if (store.notes.signature === SIGNATURE) return;
  const fill = (table: TableName, field: string, valueSql: string, params: string[] = []): Promise<unknown> =>
    store.db.runAsync(
      `UPDATE "${table}" SET json = json_insert(json, '$.${field}', ${valueSql})
       WHERE json_type(json, '$.${field}') IS NULL`,
      params,
    );
  await store.transaction(async () => {
    for (const table of TABLE_NAMES) {
      for (const [field, value] of Object.entries(defaultsOf(table)))
        await fill(table, field, "json(?)", [JSON.stringify(value)]);
    }
    await fill("assessments", "createdAt", fieldSql("updatedAt"));
    await store.note({ signature: SIGNATURE, position: afresh(store.notes.position) });
  });
}

/** An item of version 1 was a whole row. It changes the fields that it knew, and is shown with the rest. */
export function upgradedItem<Stored extends Item>(item: Stored): Stored {
  if (item.table === "photos" || item.table === "attendance") return item;
  const { table, op, payload } = item;
  const createdAt = table === "assessments" && { createdAt: payload.updatedAt };
  return {
    ...item,
    payload: { ...defaultsOf(table), ...createdAt, ...payload },
    ...(op === "update" && { changed: writtenFields(table).filter((field) => field in payload) }),
  };
}

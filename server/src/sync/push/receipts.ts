import { DAY_MS, GRACE_DAYS, MINUTE_MS, toInstant } from "@field/core";
import { getTableColumns, lt, sql, type SQL } from "drizzle-orm";
import type { Db } from "../../db/database";
import { asList, selectList } from "../../db/json";
import { lapses, receipts } from "../../db/schema";

export type Receipt = typeof receipts.$inferSelect;

const RECEIPT_DAYS = 90;
const SWEEP_EVERY_MS = 60 * MINUTE_MS;
/** More than a push can add, and few enough not to hold up the next. */
const SWEEP_SIZE = 5000;
const FIELDS = selectList(getTableColumns(receipts));

export function receiptsOf(userId: string, itemIds: string[]): SQL<Receipt[]> {
  return asList(sql`select ${FIELDS} from ${receipts}
    where ${receipts.userId} = ${userId} and ${receipts.itemId} = any(${sql.param(itemIds)}::text[])`);
}

const sweptAt = new WeakMap<Db, number>();

/** Pushes clear away old receipts and lapses, a share each, so that nothing needs a timer. */
export async function sweep(db: Db, tx: Db, now: number): Promise<void> {
  if (Math.abs(now - (sweptAt.get(db) ?? 0)) < SWEEP_EVERY_MS) return;
  const before = (days: number): string => toInstant(now - days * DAY_MS);
  const { rows } = await tx.execute(sql`delete from ${receipts} where ctid = any(array(
    select ctid from ${receipts} where ${lt(receipts.receivedAt, before(RECEIPT_DAYS))} limit ${SWEEP_SIZE})) returning 1`);
  await tx.delete(lapses).where(lt(lapses.endedAt, before(GRACE_DAYS)));
  if (rows.length < SWEEP_SIZE) sweptAt.set(db, now);
}

import { DAY_MS, GRACE_DAYS, keyOf, type Mark } from "@field/core";
import type { Item, RowItem } from "./items";
import type { SqlDatabase } from "./ports";

export const KEPT_MS = GRACE_DAYS * DAY_MS;

/** A call of the admin's, in the form that makes it again. */
export interface AdminCall {
  id: string;
  table: "admin";
  method: "POST" | "PATCH";
  path: string;
  json: object;
  /** The member of staff whose details it may hold. */
  userId?: string;
}

type Sent = Item | AdminCall;

const AMONG = "IN (SELECT value FROM json_each(?))";
const idListOf = (entries: { id: string }[]): string => JSON.stringify(entries.map(({ id }) => id));

/**
 * What the server stored for this phone in the last 14 days, in order. It is `due` again after a restore.
 * A mark has its `markKey` until it is listed as replaced, or the phone sends another for that child and day.
 */
export class SentWork {
  constructor(private readonly db: SqlDatabase) {}

  /** One statement for a whole push, and one more if it had marks. */
  async add(entries: Sent[], now: number): Promise<void> {
    if (entries.length === 0) return;
    const marks = entries.filter((entry): entry is RowItem => entry.table === "attendance");
    const latest = new Map(marks.map((mark) => [keyOf("attendance", mark.payload), mark]));
    await this.stopWatching([...latest.keys()]);
    const keys = new Map<Sent, string>(
      [...latest].flatMap(([key, mark]) => (mark.op === "delete" ? [] : [[mark, key]])),
    );
    await this.db.runAsync(
      `INSERT INTO sent (id, kind, sentAt, due, markKey, item)
       SELECT value ->> '$[0].id', value ->> '$[0].table', ?, 0, value ->> '$[1]', value -> '$[0]' FROM json_each(?) WHERE 1
       ON CONFLICT (id) DO UPDATE SET sentAt = excluded.sentAt, due = 0, markKey = excluded.markKey, item = excluded.item`,
      [now, JSON.stringify(entries.map((entry) => [entry, keys.get(entry) ?? null]))],
    );
  }

  async stopWatching(markKeys: string[]): Promise<void> {
    if (markKeys.length > 0)
      await this.db.runAsync(`UPDATE sent SET markKey = NULL WHERE markKey ${AMONG}`, [
        JSON.stringify(markKeys),
      ]);
  }

  /** Marks that the store no longer agrees with, and what it has in their place. */
  async replacedMarks(): Promise<{ item: RowItem; stored: Mark | null }[]> {
    const found = await this.db.getAllAsync<{ item: string; json: string | null }>(
      `SELECT item, json FROM sent LEFT JOIN attendance ON key = markKey
       WHERE markKey IS NOT NULL AND NOT due AND json ->> '$.status' IS NOT item ->> '$.payload.status'`,
      [],
    );
    return found.map(({ item, json }) => ({ item: JSON.parse(item), stored: JSON.parse(json ?? "null") }));
  }

  /** Every item but marks, which hold no names. */
  itemsWithText(): Promise<Item[]> {
    return this.read("kind NOT IN ('admin', 'attendance')");
  }

  dueItems(): Promise<Item[]> {
    return this.read("due AND kind != 'admin'");
  }

  dueCalls(): Promise<AdminCall[]> {
    return this.read("due AND kind = 'admin'");
  }

  async makeAllDue(): Promise<void> {
    await this.db.runAsync("UPDATE sent SET due = 1", []);
  }

  async replace(items: Item[]): Promise<void> {
    for (const item of items)
      await this.db.runAsync("UPDATE sent SET item = ? WHERE id = ?", [JSON.stringify(item), item.id]);
  }

  async remove(entries: Sent[]): Promise<void> {
    if (entries.length > 0) await this.db.runAsync(`DELETE FROM sent WHERE id ${AMONG}`, [idListOf(entries)]);
  }

  /** Leaves any that has just been sent. */
  async removeDue(items: Item[]): Promise<void> {
    const resent = items.filter(({ resent }) => resent);
    if (resent.length > 0)
      await this.db.runAsync(`DELETE FROM sent WHERE due AND id ${AMONG}`, [idListOf(resent)]);
  }

  async removeCallsAbout(userId: string): Promise<void> {
    await this.db.runAsync("DELETE FROM sent WHERE kind = 'admin' AND item ->> '$.userId' = ?", [userId]);
  }

  /** What is due again is unsent work, and stays. */
  async removeSentBefore(time: number): Promise<void> {
    await this.db.runAsync("DELETE FROM sent WHERE NOT due AND sentAt < ?", [time]);
  }

  private async read<Entry extends Sent>(where: string): Promise<Entry[]> {
    const found = await this.db.getAllAsync<{ item: string }>(
      `SELECT item FROM sent WHERE ${where} ORDER BY number`,
      [],
    );
    return found.map(({ item }) => JSON.parse(item));
  }
}

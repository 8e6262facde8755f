import type { Instant, PushItem, Rows, TableName, WritableTable } from "@field/core";
import { latestEdits, type Edit } from "./edits";
import type { KeyValueStorage, SqlDatabase } from "./ports";
import { Shelf } from "./shelf";

export interface RowContent {
  table: WritableTable;
  op: PushItem["op"];
  payload: Rows[WritableTable];
}

/** The bytes wait in the store, under the item's id. */
interface PhotoContent {
  table: "photos";
  op: "update";
  payload: { studentId: string };
}

export type Content = RowContent | PhotoContent;

interface Envelope {
  id: string;
  /** Its place in the queue. */
  number: number;
  /** Shared by the items of one user action. */
  actionId: string;
  savedAt: Instant;
  attempts: number;
  lastError: string | null;
}

export type RowItem = Envelope & RowContent;
export type PhotoItem = Envelope & PhotoContent;
export type Item = RowItem | PhotoItem;

export const editOf = ({ table, op, payload }: RowContent): Edit => ({
  table,
  row: payload,
  gone: op === "delete",
});

/** The ids of one action differ only in their tail, so that they compress. */
export const itemId = (actionId: string, index: number): string =>
  actionId.slice(0, -6) + index.toString(16).padStart(6, "0");

const ignore = (): void => undefined;

/**
 * The durable record of every change that the server has not answered, in AsyncStorage.
 * Android deletes AsyncStorage when it fails to open it, so the store keeps a second copy of each item.
 */
export class Outbox {
  /** Oldest first. */
  items: readonly Item[] = [];
  /** The pending changes, ready to lay over a table. */
  edits = new Map<TableName, Map<string, Edit>>();

  private constructor(
    private readonly shelf: Shelf<Item>,
    private readonly db: SqlDatabase,
  ) {}

  static async open(storage: KeyValueStorage, prefix: string, db: SqlDatabase): Promise<Outbox> {
    const shelf = new Shelf<Item>(storage, prefix, ({ number }) => String(number).padStart(9, "0"));
    const outbox = new Outbox(shelf, db);
    const shelved = await shelf.load();
    const copies = await db.getAllAsync<{ id: string; item: string }>("SELECT * FROM outbox", []);
    const shelvedIds = new Set(shelved.map(({ id }) => id));
    const copiedIds = new Set(copies.map(({ id }) => id));
    const lost = copies.filter(({ id }) => !shelvedIds.has(id)).map(({ item }) => shelf.decode(item));
    // Each item is in one of the two already, so a full phone may still open.
    await shelf.put(lost).catch(ignore);
    await outbox.copy(shelved.filter(({ id }) => !copiedIds.has(id)));
    outbox.hold([...shelved, ...lost].sort((a, b) => a.number - b.number));
    return outbox;
  }

  get rowItems(): RowItem[] {
    return this.items.filter((item) => item.table !== "photos");
  }

  get photoItems(): PhotoItem[] {
    return this.items.filter((item) => item.table === "photos");
  }

  /** One write, so an action is saved whole or not at all. */
  async add(actionId: string, savedAt: Instant, contents: Content[]): Promise<void> {
    const first = (this.items.at(-1)?.number ?? 0) + 1;
    const added = contents.map((content, index) => ({
      id: itemId(actionId, index),
      ...content,
      number: first + index,
      actionId,
      savedAt,
      attempts: 0,
      lastError: null,
    }));
    await this.shelf.put(added);
    await this.copy(added);
    this.hold([...this.items, ...added]);
  }

  /** The copy goes first: left alone, it would be queued again. */
  async remove(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    const ids = new Set(items.map(({ id }) => id));
    const idList = JSON.stringify([...ids]);
    await this.db.runAsync("DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))", [idList]);
    await this.shelf.remove(this.items.filter(({ id }) => ids.has(id)));
    this.hold(this.items.filter(({ id }) => !ids.has(id)));
  }

  async noteFailure(items: Item[], lastError: string): Promise<void> {
    const ids = new Set(items.map(({ id }) => id));
    this.hold(
      this.items.map((item) =>
        ids.has(item.id) ? { ...item, attempts: item.attempts + 1, lastError } : item,
      ),
    );
    await this.shelf.put(this.items.filter(({ id }) => ids.has(id))).catch(ignore);
  }

  /** The item is saved without it, and the next start tries again. */
  private async copy(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    const texts = JSON.stringify(Object.fromEntries(items.map((item) => [item.id, this.shelf.encode(item)])));
    await this.db.runAsync("INSERT INTO outbox SELECT key, value FROM json_each(?)", [texts]).catch(ignore);
  }

  private hold(items: Item[]): void {
    this.items = items;
    this.edits = latestEdits(this.rowItems.map(editOf));
  }
}

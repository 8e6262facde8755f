import type { Instant } from "@field/core";
import { itemId, type Content, type Item, type PhotoItem, type RowItem } from "./items";
import { editOf, mergedEdits, type EditsByKey } from "./overlay";
import type { KeyValueStorage, SqlDatabase } from "./ports";
import { PrefixedStorage } from "./prefixed-storage";
import { upgradedItem } from "./upgrade";

const ignore = (): void => undefined;
const idsOf = (items: readonly Item[]): Set<string> => new Set(items.map(({ id }) => id));

/**
 * The durable record of every change that the server has not answered, in AsyncStorage.
 * Android deletes AsyncStorage when it fails to open it, so the store keeps a second copy of each item.
 */
export class Outbox {
  /** Oldest first. Those that are `resent` lead, and are stored with the sent work and not here. */
  items: readonly Item[] = [];
  /** The pending changes, ready to lay over a table. */
  edits: EditsByKey = new Map();

  private constructor(
    private readonly storage: PrefixedStorage<Item>,
    private readonly db: SqlDatabase,
  ) {}

  static async open(keyValues: KeyValueStorage, prefix: string, db: SqlDatabase): Promise<Outbox> {
    const nameOf = ({ number }: Item): string => String(number).padStart(9, "0");
    const storage = new PrefixedStorage<Item>(keyValues, prefix, nameOf, upgradedItem);
    const outbox = new Outbox(storage, db);
    const stored = await storage.load();
    const copies = await db.getAllAsync<{ id: string; item: string }>("SELECT * FROM outbox", []);
    const storedIds = idsOf(stored);
    const copiedIds = new Set(copies.map(({ id }) => id));
    const lost = copies.filter(({ id }) => !storedIds.has(id)).map(({ item }) => storage.decode(item));
    // Each item is in one of the two already, so a full phone may still open.
    await storage.put(lost).catch(ignore);
    await outbox.copy(stored.filter(({ id }) => !copiedIds.has(id))).catch(ignore);
    outbox.setItems([...stored, ...lost].sort((a, b) => a.number - b.number));
    return outbox;
  }

  get rowItems(): RowItem[] {
    return this.items.filter((item) => item.table !== "photos");
  }

  get photoItems(): PhotoItem[] {
    return this.items.filter((item) => item.table === "photos");
  }

  /** Those that the server has never answered. */
  get unsentItems(): Item[] {
    return this.items.filter(({ resent }) => !resent);
  }

  /** One write, so an action is saved whole or not at all. */
  async add(actionId: string, savedAt: Instant, contents: Content[]): Promise<void> {
    const first = (this.unsentItems.at(-1)?.number ?? 0) + 1;
    const added = contents.map((content, index) => ({
      id: itemId(actionId, index),
      ...content,
      number: first + index,
      actionId,
      savedAt,
      attempts: 0,
      lastError: null,
    }));
    await this.storage.put(added);
    // They are saved without it, and the next start tries again.
    await this.copy(added).catch(ignore);
    this.setItems([...this.items, ...added]);
  }

  /** Replaces the sent work that is due again. */
  sendFirst(due: Item[]): void {
    const { unsentItems } = this;
    const unsentIds = idsOf(unsentItems);
    const resent = due
      .filter(({ id }) => !unsentIds.has(id))
      .map((item) => ({ ...item, resent: true as const }));
    this.setItems([...resent, ...unsentItems]);
  }

  /** The copy goes first: left alone, it would be queued again. */
  async remove(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    const ids = idsOf(items);
    const idList = JSON.stringify([...ids]);
    await this.db.runAsync("DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))", [idList]);
    await this.storage.remove(this.unsentItems.filter(({ id }) => ids.has(id)));
    this.setItems(this.items.filter(({ id }) => !ids.has(id)));
  }

  /** Gives unsent items new contents. */
  async replace(items: Item[]): Promise<void> {
    await this.copy(items);
    await this.storage.put(items);
    const byId = new Map(items.map((item) => [item.id, item]));
    this.setItems(this.items.map((item) => byId.get(item.id) ?? item));
  }

  async noteFailure(items: Item[], lastError: string): Promise<void> {
    if (items.length === 0) return;
    const ids = idsOf(items);
    this.setItems(
      this.items.map((item) =>
        ids.has(item.id) ? { ...item, attempts: item.attempts + 1, lastError } : item,
      ),
    );
    await this.storage.put(this.unsentItems.filter(({ id }) => ids.has(id))).catch(ignore);
  }

  private async copy(items: Item[]): Promise<void> {
    if (items.length === 0) return;
    const texts = JSON.stringify(
      Object.fromEntries(items.map((item) => [item.id, this.storage.encode(item)])),
    );
    await this.db.runAsync("INSERT OR REPLACE INTO outbox SELECT key, value FROM json_each(?)", [texts]);
  }

  private setItems(items: Item[]): void {
    this.items = items;
    this.edits = mergedEdits(this.rowItems.map(editOf));
  }
}

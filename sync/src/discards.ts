import { DAY_MS, toInstant, type Instant } from "@field/core";
import { blanked, isErased } from "./erasure";
import type { Item } from "./outbox";
import type { KeyValueStorage } from "./ports";
import { Shelf } from "./shelf";
import type { DiscardCause } from "./types";

const LISTED_FOR_MS = 30 * DAY_MS;

export type Refusal = Item & { cause: DiscardCause; field: string | null };
export type Discard = Refusal & { discardedAt: Instant };

const blankedItem = <Listed extends Item>(item: Listed): Listed => ({
  ...item,
  payload: blanked(item.table, item.payload),
});

/** Changes that were refused or lost to a newer one, kept beside the Outbox. */
export class Discards {
  private readonly byId = new Map<string, Discard>();

  private constructor(private readonly shelf: Shelf<Discard>) {}

  static async open(storage: KeyValueStorage, prefix: string): Promise<Discards> {
    const discards = new Discards(new Shelf(storage, prefix, ({ id }) => id));
    for (const discard of await discards.shelf.load()) discards.byId.set(discard.id, discard);
    return discards;
  }

  get items(): Discard[] {
    return [...this.byId.values()];
  }

  async add(refusals: Refusal[], now: number): Promise<void> {
    // One that is listed already was answered before a kill, and may have been blanked since.
    const fresh = refusals.filter(({ id }) => !this.byId.has(id));
    await this.put(
      fresh.map((refusal) => ({
        ...(refusal.cause === "student_deleted" ? blankedItem(refusal) : refusal),
        discardedAt: toInstant(now),
      })),
    );
  }

  async erase(studentIds: ReadonlySet<string>): Promise<void> {
    await this.put(
      this.items.filter((item) => isErased(item.table, item.payload, studentIds)).map(blankedItem),
    );
  }

  async expire(now: number): Promise<void> {
    const expired = this.items.filter(({ discardedAt }) => now - Date.parse(discardedAt) > LISTED_FOR_MS);
    await this.shelf.remove(expired);
    for (const { id } of expired) this.byId.delete(id);
  }

  private async put(discards: Discard[]): Promise<void> {
    await this.shelf.put(discards);
    for (const discard of discards) this.byId.set(discard.id, discard);
  }
}

import { DAY_MS, toInstant, type Instant } from "@field/core";
import { blanked, type Item } from "./items";
import type { KeyValueStorage } from "./ports";
import { PrefixedStorage } from "./prefixed-storage";
import type { DiscardDetails } from "./types";
import { upgradedItem } from "./upgrade";

const LISTED_FOR_MS = 30 * DAY_MS;

export type Refusal = Item & DiscardDetails;
export type Discard = Refusal & { discardedAt: Instant; unseen?: boolean };

/** Changes that were refused or lost to a newer one, kept beside the Outbox. */
export class Discards {
  private readonly byId = new Map<string, Discard>();

  private constructor(private readonly storage: PrefixedStorage<Discard>) {}

  static async open(storage: KeyValueStorage, prefix: string): Promise<Discards> {
    const discards = new Discards(
      new PrefixedStorage<Discard>(storage, prefix, ({ id }) => id, upgradedItem),
    );
    for (const discard of await discards.storage.load()) discards.byId.set(discard.id, discard);
    return discards;
  }

  get items(): Discard[] {
    return [...this.byId.values()];
  }

  /** Gives those that are new. */
  async add(refusals: Refusal[], now: number): Promise<Discard[]> {
    const added = refusals
      .flatMap((refusal) => this.newsIn(refusal) ?? [])
      .map((refusal) => (refusal.cause === "student_deleted" ? blanked(refusal) : refusal))
      .map((refusal) => ({ ...refusal, discardedAt: toInstant(now), unseen: true }));
    await this.put(added);
    return added;
  }

  markSeen(): Promise<void> {
    return this.put(this.items.flatMap((discard) => (discard.unseen ? { ...discard, unseen: false } : [])));
  }

  async expire(now: number): Promise<void> {
    const expired = this.items.filter(({ discardedAt }) => now - Date.parse(discardedAt) > LISTED_FOR_MS);
    await this.storage.remove(expired);
    for (const { id } of expired) this.byId.delete(id);
  }

  async put(discards: Discard[]): Promise<void> {
    await this.storage.put(discards);
    for (const discard of discards) this.byId.set(discard.id, discard);
  }

  /** One that is listed already may have been seen or blanked since, so its listed content stays. */
  private newsIn(refusal: Refusal): Refusal | null {
    const listed = this.byId.get(refusal.id);
    if (!listed) return refusal;
    // The fields that did not lose were stored, and can still be refused after a restore.
    const { cause, field } = refusal;
    return listed.lost && cause !== "conflict" ? { ...listed, cause, field, lost: undefined } : null;
  }
}

import type { Instant } from "@field/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { bestEffort, readJson, writeJson } from "./storage";

export interface Figures<Data> {
  data: Data;
  etag: string | null;
  /** When the server last vouched for it. */
  updatedAt: Instant;
}

const PREFIX = "figures ";
const INDEX = `${PREFIX}index`;

/** In characters. The Outbox shares this storage and must never be crowded out; Android cannot read a value over 2 MB. */
export const CACHE_LIMITS = { total: 2_000_000, entry: 1_600_000, entries: 300 };

type Index = [key: string, size: number][];

/** Server figures between launches, one entry per query. The longest unrefreshed go first. */
export class FigureCache {
  private writes: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(private readonly account: string) {}

  read<Data>(query: string): Promise<Figures<Data> | null> {
    return this.writes.then(() => readJson<Figures<Data>>(this.keyOf(query))).catch(() => null);
  }

  write(query: string, figures: Figures<unknown>): Promise<unknown> {
    if (this.closed) return this.writes;
    return this.inTurn(async () => {
      const key = this.keyOf(query);
      const text = JSON.stringify(figures);
      if (text.length > CACHE_LIMITS.entry) return AsyncStorage.removeItem(key);
      const older = ((await readJson<Index>(INDEX)) ?? []).filter(([other]) => other !== key);
      const newestFirst: Index = [[key, text.length], ...older];
      let total = 0;
      const kept = newestFirst
        .filter(([, size]) => (total += size) <= CACHE_LIMITS.total)
        .slice(0, CACHE_LIMITS.entries);
      const dropped = newestFirst.slice(kept.length).map(([other]) => other);
      if (dropped.length > 0) await AsyncStorage.multiRemove(dropped);
      await writeJson(INDEX, kept);
      await AsyncStorage.setItem(key, text);
    });
  }

  clear(): Promise<unknown> {
    return this.inTurn(async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    });
  }

  /** Clears, and ignores replies that are still on their way. */
  close(): Promise<unknown> {
    this.closed = true;
    return this.clear();
  }

  private keyOf(query: string): string {
    return `${PREFIX}${this.account} ${query}`;
  }

  private inTurn(work: () => Promise<void>): Promise<unknown> {
    return (this.writes = bestEffort(this.writes.then(work)));
  }
}

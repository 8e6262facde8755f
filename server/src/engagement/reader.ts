import type { Db } from "../db/database";
import { selectCounts, type BatchRow, type CenterRow, type Counts } from "./counts";

/** `centerIds` is null for every center. */
export type ReadCounts = (programId: string, centerIds: string[] | null) => Promise<Counts>;

/** Keeps each center's batches in memory. Every read has the database say which centers have changed since. */
export function countsReader(db: Db): ReadCounts {
  const latest = new Map<string, CenterRow>();
  return async (programId, centerIds) => {
    // Taken before the query, since another request may replace an entry while this one waits.
    const held = new Map<string, readonly BatchRow[]>();
    for (const centerId of centerIds ?? latest.keys()) {
      const kept = latest.get(centerId);
      if (kept?.version) held.set(kept.version, kept.batches);
    }
    const counts = await selectCounts(db, { programId, centerIds, heldVersions: [...held.keys()] });
    for (const center of counts.centers) {
      if (center.version) center.batches = held.get(center.version) ?? center.batches;
      latest.set(center.centerId, center);
    }
    return counts;
  };
}

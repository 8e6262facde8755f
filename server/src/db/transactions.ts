import { takeStamp, type Clock } from "./clock";
import type { Db } from "./database";

/**
 * Every write to a synced table goes through here, and gives its rows `stamp`. The clock's row stays locked
 * until the commit, so stamps rise in commit order and a pull can miss nothing. Keep `work` short.
 */
export function writeTransaction<Result>(
  db: Db,
  now: number,
  work: (tx: Db, stamp: number, clock: Clock) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const clock = await takeStamp(tx, now);
    return work(tx, clock.value, clock);
  });
}

/** All of `work`'s queries see the database at one moment. */
export function snapshot<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(work, { isolationLevel: "repeatable read", accessMode: "read only" });
}

import type { SQL } from "drizzle-orm";
import { takeStamp, type ClockState } from "./clock";
import type { Db } from "./database";
import { DatabaseUnavailable } from "./unavailable";

/**
 * Every write to a synced table goes through here, and gives its rows `stamp`. The clock's row stays locked
 * until the commit, so stamps rise in commit order and a pull can miss nothing. Keep `work` short.
 * On PostgreSQL it waits in the process's write queue, and throws `DatabaseUnavailable` when that takes too long.
 */
export function writeTransaction<Result>(
  db: Db,
  now: number,
  work: (tx: Db, stamp: number, clock: ClockState) => Promise<Result>,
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

/** For one tiny read that must answer or fail at once. The embedded database has only one connection. */
export function quickLane(db: Db): Db {
  return db.quick ?? db;
}

/** For a write that the next one makes good, beside a read. It waits for no lock or disk, and may be lost. */
export async function writeIfFree(db: Db, statement: SQL): Promise<void> {
  try {
    await quickLane(db).execute(statement);
  } catch (error) {
    if (!DatabaseUnavailable.behind(error)) throw error;
  }
}

import { toInstant, type StaffSync } from "@field/core";
import type { Context } from "../context";
import { users, staffSyncs } from "../db/schema";
import { writeTransaction } from "../db/transactions";

/** Notes a finished pull. Engagement tells "not marked" from "phone not synced" by this. */
export async function recordSync(
  context: Context,
  userId: string,
  pending: number | undefined,
): Promise<void> {
  const now = toInstant(context.now());
  const sync = { lastSyncAt: now, pending: pending ?? 0, ...(pending === 0 && { lastCleanSyncAt: now }) };
  await context.db
    .insert(staffSyncs)
    .values({ userId, ...sync })
    .onConflictDoUpdate({ target: staffSyncs.userId, set: sync });
}

export function listSyncs({ db }: Context): Promise<StaffSync[]> {
  return db.select().from(staffSyncs);
}

/** After a restore: every phone's next pull replaces all that it holds. Returns how many users that is. */
export function resetAllPhones(context: Pick<Context, "db" | "now">): Promise<number> {
  return writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const reset = await tx.update(users).set({ resetStamp: stamp }).returning({ id: users.id });
    return reset.length;
  });
}

// When each user's phone last synced. Engagement tells "not marked" from "phone not synced" by this.
import { DAY_MS, MINUTE_MS, toInstant, type StaffSync } from "@field/core";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { sessions, staffSyncs } from "../db/schema";
import { writeIfFree } from "../db/transactions";

/** A sign-in that sent marks this recently may be holding more. */
const MARKING_PHONE_MS = 30 * DAY_MS;

export function noteMarksSent(signIn: string, now: number): SQL {
  return sql`update ${sessions} set marked_at = ${toInstant(now)}
    where refresh_hash = ${signIn} and (marked_at is null or marked_at < ${toInstant(now - 60 * MINUTE_MS)})`;
}

/** Notes a finished pull. The user is as far behind as any sign-in that marks or, without one, the newest. */
export async function recordSync(
  context: Context,
  signIn: string,
  pending: number | undefined,
): Promise<void> {
  const now = toInstant(context.now());
  await writeIfFree(
    context.db,
    sql`with synced as (
      update ${sessions} set last_sync_at = ${now}, pending = ${pending ?? 0},
        last_clean_sync_at = ${pending === 0 ? now : sql`last_clean_sync_at`}
      where refresh_hash = ${signIn} returning *
    ), phones as (
      select *, coalesce(marked_at > ${toInstant(context.now() - MARKING_PHONE_MS)}, false) as marks from (
        select * from synced union all
        select * from ${sessions} where user_id = (select user_id from synced) and refresh_hash <> ${signIn}
          and refresh_expires_at > ${now} and coalesce(last_sync_at, marked_at) is not null) mine
    )
    insert into ${staffSyncs} (user_id, last_sync_at, last_clean_sync_at, pending)
    select user_id, min(coalesce(last_sync_at, marked_at)),
      case when bool_and(last_clean_sync_at is not null) then min(last_clean_sync_at) end, least(sum(pending), 1e9)
    from phones where marks or refresh_hash = (select refresh_hash from phones order by marks desc, created_at desc limit 1)
    group by user_id
    on conflict (user_id) do update set last_sync_at = excluded.last_sync_at,
      last_clean_sync_at = excluded.last_clean_sync_at, pending = excluded.pending`,
  );
}

export function listSyncs({ db }: Context): Promise<StaffSync[]> {
  return db.select().from(staffSyncs);
}

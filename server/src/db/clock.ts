// The change clock, and the history that its stamps belong to.
import { getTableColumns, sql } from "drizzle-orm";
import type { Db } from "./database";
import { prepareRead } from "./json";
import { changeClock, histories } from "./schema";

export type ClockState = Omit<typeof changeClock.$inferSelect, "origin"> & {
  /** The database was started or restored since the history began. The next write begins another. */
  interrupted: boolean;
};

const ORIGIN = sql`extract(epoch from pg_postmaster_start_time()) || '/' || ${changeClock}.tableoid`;

const { origin, ...columns } = getTableColumns(changeClock);
const pairs = Object.entries(columns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`);
const AS_JSON = sql`json_build_object(${sql.join(pairs, sql`, `)}, 'interrupted', ${origin} <> ${ORIGIN})`;

export const CLOCK = sql<ClockState>`(select ${AS_JSON} from ${changeClock})`;

const advance = prepareRead<{ clock: ClockState }>(
  "advance_clock",
  sql`update ${changeClock} set previous = value, value = greatest(value + 1, ${sql.placeholder("now")})
    returning ${AS_JSON} as clock`,
);

/** Takes the next stamp, and with it the lock on the clock's row. */
export async function takeStamp(tx: Db, now: number): Promise<ClockState> {
  const [taken] = await advance(tx, { now: Math.floor(now) });
  if (!taken) throw new Error("The change clock has no row");
  const { clock } = taken;
  if (!clock.interrupted) return clock;
  await tx.insert(histories).values({ id: clock.historyId, first: clock.historyFirst, last: clock.previous });
  const [begun] = await tx
    .update(changeClock)
    .set({ historyId: sql`default`, historyFirst: clock.value, startedAt: Math.floor(now), origin: ORIGIN })
    .returning(columns);
  return { ...clock, ...begun, interrupted: false };
}

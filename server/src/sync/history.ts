// How the server notices that it was restored: a phone names a stamp that this database never lived through.
import { shortId, type HistoryMark } from "@field/core";
import { and, gte, lte, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { CLOCK, type ClockState } from "../db/clock";
import type { Db } from "../db/database";
import { readTogether } from "../db/json";
import { changeClock, histories } from "../db/schema";
import { writeTransaction } from "../db/transactions";
import { ApiError, type Api } from "../http/api";

export const historyQuery = z.object({
  history: z
    .string()
    .regex(/^[0-9a-z]{1,10}\.[0-9a-f]{8}$/)
    .optional()
    .describe("The latest `history` that a reply gave"),
});

/** Short, since it crosses a slow link four times for one roll. */
export const historyMark = ({ value, historyId }: ClockState): HistoryMark =>
  `${value.toString(36)}.${shortId(historyId)}`;

export async function beginHistory({ db, now }: Pick<Context, "db" | "now">): Promise<void> {
  await db.update(changeClock).set({ origin: sql`default` });
  await writeTransaction(db, now(), async () => undefined);
}

/** `last` is the current history's last stamp before this request. */
export async function isLost(
  db: Db,
  clock: ClockState,
  mark: HistoryMark | undefined,
  last = clock.value,
): Promise<boolean> {
  if (!mark) return false;
  const [digits = "", id] = mark.split(".");
  const stamp = parseInt(digits, 36);
  if (id === shortId(clock.historyId)) return stamp > last;
  return (
    (await db.$count(histories, and(sql`starts_with(id::text, ${id})`, gte(histories.last, stamp)))) === 0
  );
}

export const restored = (clock: ClockState): ApiError =>
  new ApiError(409, "restored", { history: historyMark(clock) });

export const readClock = async (db: Db): Promise<ClockState> =>
  (await readTogether(db, { clock: CLOCK })).clock;

/** For a client that sends only `since`, which may be a wall time later than the last write. */
export async function liesInHistory(db: Db, clock: ClockState, since: number, now: number): Promise<boolean> {
  if (since >= clock.historyFirst)
    return since <= (clock.interrupted ? clock.value : Math.max(clock.value, now));
  return (await db.$count(histories, and(lte(histories.first, since), gte(histories.last, since)))) > 0;
}

/** For routes whose writes a phone sends again after a restore: they take and give `history`, as a push does. */
export function joinHistory(api: Api, { db }: Context): void {
  api.addHook("preHandler", async ({ query }) => {
    const clock = await readClock(db);
    if (await isLost(db, clock, (query as { history?: HistoryMark }).history)) throw restored(clock);
  });
  api.addHook("preSerialization", async (_request, { statusCode }, reply: object) =>
    statusCode === 200 ? { ...reply, history: historyMark(await readClock(db)) } : reply,
  );
}

import {
  DAY_MS,
  firstHeldDay,
  HELD_DAYS,
  ON_DEMAND_TABLES,
  TABLE_NAMES,
  toInstant,
  type PullQuery,
  type PullReply,
  type Reach,
  type Day,
} from "@field/core";
import { and, gte, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { loadViewer, type Viewer } from "../access/viewer";
import { todayOf, type Context } from "../context";
import { SQL_TABLES } from "../db/synced";
import { snapshot } from "../db/transactions";
import { firstPosition, positionOf, readPage, type Selection } from "./pages";
import { readErased, readRemovals } from "./removals";
import { recordSync } from "./staff-syncs";

/** What a phone keeps, among the rows that its user may see. */
function heldRows(reach: Reach, today: Day, isNew: (stamp: SQLWrapper) => SQL): Selection {
  const tables = TABLE_NAMES.filter((table) => !(reach.everything && ON_DEMAND_TABLES.includes(table)));
  return Object.fromEntries(
    tables.map((name) => {
      const table = SQL_TABLES[name];
      return [
        name,
        and(isNew(table.stamp), "date" in table ? gte(table.date, firstHeldDay(today)) : undefined),
      ];
    }),
  );
}

function needsReset(since: number | null, { resetStamp, clock }: Viewer, now: number): boolean {
  // A cursor from the future was issued by a database that has since been replaced.
  return since === null || since < resetStamp || since > Math.max(clock, now);
}

export function replyHeader(
  context: Context,
  { user }: Viewer,
): Pick<PullReply, "serverTime" | "utcOffsetMinutes" | "user"> {
  return { serverTime: toInstant(context.now()), utcOffsetMinutes: context.utcOffsetMinutes(), user };
}

export async function pull(context: Context, userId: string, query: PullQuery): Promise<PullReply> {
  const since = query.since ? Date.parse(query.since) : null;
  const resumed = query.page ? positionOf(query.page) : null;

  const reply = await snapshot(context.db, async (tx): Promise<PullReply> => {
    const viewer = await loadViewer(tx, userId);
    const { reach } = viewer;
    const start = resumed ?? firstPosition(viewer.clock, needsReset(since, viewer, context.now()));
    const floor = start.reset ? null : since;
    const isNew = (stamp: SQLWrapper): SQL =>
      floor === null
        ? sql`${stamp} <= ${start.cursor}`
        : sql`${stamp} between ${floor + 1} and ${start.cursor}`;

    const idle = floor === start.cursor;
    const selection = idle ? {} : heldRows(reach, todayOf(context), isNew);
    const page = await readPage(tx, reach, selection, start, query.compact ?? false);
    const ends = !idle && !page.nextPage;
    const removed = ends && floor !== null && !reach.everything ? await readRemovals(tx, reach, isNew) : {};
    // A phone that signs in afresh may have kept its discarded changes, though not for this long.
    const erased = ends ? await readErased(tx, since ?? context.now() - HELD_DAYS * DAY_MS) : [];
    return {
      ...replyHeader(context, viewer),
      reset: start.reset && !resumed,
      ...page,
      removed,
      ...(erased.length > 0 && { erased }),
      cursor: toInstant(start.cursor),
    };
  });

  if (!reply.nextPage) await recordSync(context, userId, query.pending);
  return reply;
}

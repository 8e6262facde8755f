import {
  declarationOf,
  firstHeldDay,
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
import { historyMark, isLost, liesInHistory, restored } from "./history";
import { formOf } from "./page-budget";
import { positionOf, readPage, type PagePosition, type Selection } from "./pages";
import { readErased, readRemovals } from "./removals";
import { recordSync } from "./staff-syncs";
import { todayFirst } from "./today-first";

/** What a phone keeps, among the rows that its user may see. */
function heldRows(reach: Reach, today: Day, isNew: (stamp: SQLWrapper) => SQL): Selection {
  const tables = TABLE_NAMES.filter((table) => !(reach.everything && ON_DEMAND_TABLES.includes(table)));
  return Object.fromEntries(
    tables.map((name) => {
      const table = SQL_TABLES[name];
      return [
        name,
        and(
          isNew(table.stamp),
          declarationOf(name).history && "date" in table ? gte(table.date, firstHeldDay(today)) : undefined,
        ),
      ];
    }),
  );
}

export function replyHeader(
  context: Context,
  { user, clock }: Viewer,
): Pick<PullReply, "serverTime" | "utcOffsetMinutes" | "user" | "history"> {
  return {
    serverTime: toInstant(context.now()),
    utcOffsetMinutes: context.utcOffsetMinutes(),
    user,
    history: historyMark(clock),
  };
}

export function firstPosition(context: Context, { clock }: Viewer, reset: boolean): PagePosition {
  return { cursor: clock.value, today: todayOf(context), reset, pass: 0, after: null };
}

export async function pull(
  context: Context,
  { userId, signIn }: { userId: string; signIn: string },
  query: PullQuery,
): Promise<PullReply> {
  const since = query.since ? Date.parse(query.since) : null;
  const form = formOf(query);
  const resumed = query.page ? positionOf(query.page) : null;

  const reply = await snapshot(context.db, async (tx): Promise<PullReply> => {
    const viewer = await loadViewer(tx, userId);
    const { reach, clock, resetStamp } = viewer;
    if (await isLost(tx, clock, query.history)) throw restored(clock);
    const continues = async (): Promise<boolean> =>
      since !== null && since >= resetStamp && liesInHistory(tx, clock, since, context.now());
    const start = resumed ?? firstPosition(context, viewer, !(await continues()));
    const floor = start.reset ? null : since;
    const isNew = (stamp: SQLWrapper): SQL =>
      floor === null
        ? sql`${stamp} <= ${start.cursor}`
        : sql`${stamp} between ${floor + 1} and ${start.cursor}`;

    const idle = floor === start.cursor;
    const selection = idle ? {} : heldRows(reach, start.today, isNew);
    const passes = start.reset && !reach.everything ? todayFirst(selection, reach, start) : [selection];
    const page = await readPage(tx, { ...reach, narrowed: !start.reset }, passes, start, form);
    const ends = !idle && !page.nextPage;
    const removed =
      ends && floor !== null
        ? await readRemovals(tx, viewer, isNew, { compact: form !== "plain", today: start.today })
        : {};
    const erasedSince = query.since ?? query.erasedSince;
    const erased = ends && erasedSince ? await readErased(tx, Date.parse(erasedSince)) : [];
    return {
      ...replyHeader(context, viewer),
      reset: start.reset && !resumed,
      ...page,
      removed,
      ...(erased.length > 0 && { erased }),
      cursor: toInstant(start.cursor),
    };
  });

  if (!reply.nextPage) await recordSync(context, signIn, query.pending);
  return reply;
}

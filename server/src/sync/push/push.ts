import {
  DAY_MS,
  GRACE_DAYS,
  toInstant,
  type HistoryMark,
  type PushReply,
  type Reason,
  type User,
} from "@field/core";
import { momentOf, type Context } from "../../context";
import type { ClockState } from "../../db/clock";
import type { Db } from "../../db/database";
import { insertRows } from "../../db/json";
import { receipts } from "../../db/schema";
import { snapshot, writeTransaction } from "../../db/transactions";
import { historyMark, isLost, readClock, restored } from "../history";
import { noteMarksSent } from "../staff-syncs";
import { Actors } from "./actors";
import { answer, type Judged } from "./answers";
import { recordReassignments } from "./consequences";
import { timeGiven, type Hearing, type Verdict } from "./hearing";
import { judge } from "./judge";
import { fill } from "./lookups";
import { parseItem, type ParsedItem, type RawItem } from "./parse";
import { receiptsOf, sweep } from "./receipts";
import { storeSet } from "./store";
import { keyNamed } from "./target";
import { wantedBy } from "./wanted";
import { WorkingSet } from "./working-set";

export interface PushOptions {
  /** The sign-in that sends it. */
  signIn?: string;
  history?: HistoryMark;
  afterRestore?: boolean;
  /** Judges an admin as a coordinator who reaches everything. Other roles stay as they are. */
  asCoordinator?: boolean;
  /** Judges, and stores nothing. */
  dryRun?: boolean;
  /** Stores nothing if any item is forbidden. */
  allOrNothing?: boolean;
}

/** Refusals that another phone's work may cure, once it has been sent again. */
const CURABLE: unknown[] = [
  "unknown_reference",
  "not_on_roster",
  "out_of_reach",
  "role_not_allowed",
  "has_marks",
  "batch_has_marks",
] satisfies Reason[];

function judgeItem(hearing: Hearing, userId: string, { id, request, fault }: ParsedItem): Judged {
  const rowKey = request ? keyNamed(hearing.set, request) : null;
  const verdict: Verdict = request ? judge(hearing, request) : { result: "forbidden", ...fault };
  const given = request?.updatedAt ? timeGiven(request, hearing) : null;
  const { result, row, reason = null, field = null, lost = null } = verdict;
  const receipt = {
    userId,
    itemId: id,
    table: request?.table ?? null,
    rowKey,
    receivedAt: hearing.now,
    updatedAt: given === request?.updatedAt ? null : given,
    result,
    reason,
    field,
    lost,
  };
  const retry = (hearing.afterRestore && CURABLE.includes(receipt.reason)) || undefined;
  return { receipt, request, retry, accepted: result === "ok" ? { row } : undefined };
}

/**
 * The one write path for synced rows. Under the change clock it reads what it needs, judges the items in order
 * in memory, and writes once, so a bad item never fails its neighbours and the lock is held briefly.
 */
export async function push(
  context: Context,
  user: User,
  rawItems: RawItem[],
  options: PushOptions = {},
): Promise<PushReply> {
  const items = rawItems.map(parseItem);
  const requests = items.flatMap(({ request }) => request ?? []);
  const { signIn, afterRestore = false } = options;
  const marks = requests.filter(({ table }) => table === "attendance").length;
  const planning = { planOnce: marks === requests.length };

  async function hear(tx: Db, clock: ClockState): Promise<Judged[]> {
    const moment = momentOf(context);
    const now = toInstant(moment.now);
    // A wall clock that has run back past this server's start says nothing of what is in the future.
    const latest = moment.now < clock.startedAt ? toInstant(clock.value + GRACE_DAYS * DAY_MS) : now;
    const set = new WorkingSet();
    const actors = new Actors(set, user, moment, options.asCoordinator && user.role === "admin");
    const { earlier } = await fill(
      tx,
      set,
      wantedBy(set, actors, requests),
      {
        earlier: receiptsOf(
          user.id,
          items.map(({ id }) => id),
        ),
      },
      planning,
    );

    const hearing = { ...moment, set, actors, requests, now, latest, afterRestore };
    const known = new Map(earlier.map((receipt) => [receipt.itemId, receipt]));
    const judged = items.map((item): Judged => {
      const repeated = known.get(item.id);
      if (repeated) return { receipt: repeated, request: item.request };
      const fresh = judgeItem(hearing, user.id, item);
      if (!fresh.retry) known.set(item.id, fresh.receipt);
      return fresh;
    });
    const refused = judged.some(({ receipt }) => receipt.result === "forbidden");
    if (options.dryRun || (options.allOrNothing && refused)) return judged;

    const issued = [...known.values()].slice(earlier.length);
    await storeSet(
      tx,
      set,
      clock.value,
      [
        ...(issued.length > 0 ? [insertRows(receipts, issued)] : []),
        ...(signIn && marks > 0 ? [noteMarksSent(signIn, moment.now)] : []),
      ],
      planning,
    );
    await recordReassignments(tx, set.writes, clock.value, { endedAt: now, resent: afterRestore });
    // By the earlier of two times, so that one write under a wrong clock sweeps nothing.
    await sweep(context.db, tx, Math.min(moment.now, clock.previous));
    return judged;
  }

  // A lost history is answered after the commit, which may have begun the one that the answer names.
  const { clock, judged } = options.dryRun
    ? await snapshot(context.db, async (tx) => {
        const clock = await readClock(tx);
        return { clock, judged: await hear(tx, clock) };
      })
    : await writeTransaction(context.db, context.now(), async (tx, _stamp, clock) => ({
        clock,
        judged: (await isLost(tx, clock, options.history, clock.previous)) ? null : await hear(tx, clock),
      }));
  if (!judged) throw restored(clock);
  const results = await answer(context.db, user.id, judged);
  return { serverTime: toInstant(context.now()), history: historyMark(clock), results };
}

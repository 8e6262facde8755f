import { toInstant, type PushReply, type User } from "@field/core";
import type { Context } from "../../context";
import { writeTransaction } from "../../db/transactions";
import { answer, type Outcome } from "./answers";
import { judge, type Verdict } from "./judge";
import { planLoad, type Receipt } from "./load";
import { withKnownMembership } from "./memberships";
import { isFault, parseItem, type RawItem } from "./parse";
import { storePush } from "./store";

/**
 * The one write path for synced rows. Under the change clock it reads once, judges the items in order in
 * memory, and writes once, so a bad item never fails its neighbours and the lock is held briefly.
 */
export async function push(context: Context, user: User, rawItems: RawItem[]): Promise<PushReply> {
  const items = rawItems.map(parseItem);
  const load = planLoad(user, items);
  const utcOffsetMinutes = context.utcOffsetMinutes();

  const outcomes = await writeTransaction(context.db, context.now(), async (tx, stamp) => {
    const { set, earlier } = await load(tx);
    // The stamp, unlike a wall clock, never runs backwards between processes.
    const now = { instant: toInstant(stamp), utcOffsetMinutes };
    const known = new Map(earlier.map((receipt) => [receipt.itemId, receipt]));
    const issued: Receipt[] = [];

    const judged = items.map((item): Outcome => {
      const { id, table, key, payload, change } = withKnownMembership(set, item);
      const deletes = !isFault(change) && change.deletes;
      const repeated = known.get(id);
      if (repeated) return { receipt: repeated, payload, deletes };
      const verdict: Verdict = isFault(change) ? { result: "forbidden", ...change } : judge(set, change, now);
      const receipt = {
        userId: user.id,
        itemId: id,
        table,
        rowKey: key,
        receivedAt: now.instant,
        reason: null,
        field: null,
        ...verdict,
      };
      known.set(id, receipt);
      issued.push(receipt);
      return {
        receipt,
        payload,
        deletes,
        accepted: verdict.result === "ok" && table && key ? set.get(table, key) : undefined,
      };
    });

    await storePush(tx, set, issued, stamp);
    return judged;
  });

  const results = await answer(context.db, user.id, outcomes);
  return { serverTime: toInstant(context.now()), results };
}

import { compareText, LIMITS, placeIdOf, type Mark, type PushReply, type PushResult } from "@field/core";
import { takeAnswers } from "./answers";
import type { Connection } from "./connection";
import { RequestError } from "./errors";
import { isObject, TRANSFER_TIMEOUT_MS } from "./http";
import { wireItem, type RowItem } from "./items";
import type { Local } from "./local";
import type { Timers } from "./ports";
import { isAfterRestore } from "./restore";

/** A UTF-16 unit is at most 3 bytes of UTF-8. */
const PUSH_LENGTH = LIMITS.pushBytes / 3 - 1000;
/** After a push this quick, one twice the size should still beat the time-out. */
const QUICK_MS = TRANSFER_TIMEOUT_MS / 4;

const RESULTS: unknown[] = ["ok", "conflict", "forbidden"];
const isAnswer = (answer: PushResult): boolean => isObject(answer) && RESULTS.includes(answer.result);

/** Sends the Outbox in order, in pushes sized to the link. */
export class Pusher {
  private size: number = LIMITS.pushItems;

  constructor(
    private readonly local: Local,
    private readonly connection: Connection,
    private readonly timers: Timers,
  ) {}

  /** False when a reply left an item out. That item stays, and what was saved after this push waits with it. */
  async pushAll(onProgress: () => void): Promise<boolean> {
    const { local } = this;
    // Those that wait for another phone's work are tried once a sync.
    const tried = new Set<string>();
    for (let items; (items = this.nextItems(tried)).length > 0;) {
      const reply = await this.send(items);
      if (!reply) continue;
      const results = new Map(reply.results.map((answer) => [answer.id, answer]));
      const unanswered = items.filter(({ id }) => !results.has(id));
      for (const { id } of items) tried.add(id);
      await local.inTurn(() => takeAnswers(local, items, results, reply.history));
      if (unanswered.length < items.length) onProgress();
      if (unanswered.length > 0) {
        await local.inTurn(() => local.outbox.noteFailure(unanswered, "garbled"));
        return false;
      }
    }
    return true;
  }

  private nextItems(tried: Set<string>): RowItem[] {
    let length = 0;
    return this.local.outbox.rowItems
      .filter(({ id }) => !tried.has(id))
      .slice(0, this.size)
      .filter((item) => (length += JSON.stringify(wireItem(item)).length + 1) <= PUSH_LENGTH);
  }

  /** Null when the push was too large, and a smaller one can follow at once. */
  private async send(items: RowItem[]): Promise<PushReply | null> {
    const startedAt = this.timers.now();
    try {
      const { serverTime, history, results } = await this.connection.fetch<PushReply>({
        method: "POST",
        path: "/sync/push",
        params: { history: this.local.store.notes.history },
        json: { items: byPlace(items).map(wireItem), afterRestore: isAfterRestore(this.local) || undefined },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      if (!Array.isArray(results) || !Date.parse(serverTime)) throw new RequestError("garbled");
      this.local.clock.setByServer(serverTime);
      if (this.timers.now() - startedAt < QUICK_MS) this.size = Math.min(2 * this.size, LIMITS.pushItems);
      return { serverTime, history, results: results.filter(isAnswer) };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      if (error.failure === "timeout" || error.status === 413) this.size = Math.ceil(items.length / 2);
      if (error.status === 413 && items.length > 1) return null;
      if (error.code !== "restored")
        await this.local.inTurn(() => this.local.outbox.noteFailure(items, error.failure));
      throw error;
    }
  }
}

/**
 * Brings each place's rolls together, since gzip looks back only 32 KB for a student's id.
 * Marks and logs of different places cannot affect each other; nothing moves past any other kind of item.
 */
function byPlace(items: RowItem[]): RowItem[] {
  let run = 0;
  return items
    .map((item) => {
      if (item.table === "attendance" || item.table === "sessionLogs")
        return { item, run, place: placeIdOf(item.payload as Mark) };
      return { item, run: ++run, place: "" };
    })
    .sort((a, b) => a.run - b.run || compareText(a.place, b.place))
    .map(({ item }) => item);
}

import {
  compareText,
  LIMITS,
  placeIdOf,
  type Mark,
  type PushItem,
  type PushReply,
  type PushResult,
} from "@field/core";
import type { Connection } from "./connection";
import type { Refusal } from "./discards";
import type { Edit } from "./edits";
import { ApiError } from "./errors";
import { isObject, TRANSFER_TIMEOUT_MS } from "./http";
import type { Local } from "./local";
import { editOf, type RowItem } from "./outbox";
import type { Timers } from "./ports";

/** A UTF-16 unit is at most 3 bytes of UTF-8. */
const PUSH_LENGTH = LIMITS.pushBytes / 3 - 1000;
/** After a push this quick, one twice the size should still beat the time-out. */
const QUICK_MS = TRANSFER_TIMEOUT_MS / 4;

const RESULTS: unknown[] = ["ok", "conflict", "forbidden"];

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
    while (local.outbox.rowItems.length > 0) {
      const items = this.nextItems();
      const results = await this.send(items);
      if (!results) continue;
      const unanswered = items.filter(({ id }) => !results.has(id));
      await local.inTurn(() => settleAnswers(local, items, results));
      if (unanswered.length < items.length) onProgress();
      if (unanswered.length > 0) {
        await local.inTurn(() => local.outbox.noteFailure(unanswered, "garbled"));
        return false;
      }
    }
    return true;
  }

  private nextItems(): RowItem[] {
    let length = 0;
    return this.local.outbox.rowItems
      .slice(0, this.size)
      .filter((item) => (length += JSON.stringify(wireItem(item)).length + 1) <= PUSH_LENGTH);
  }

  /** Null when the push was too large, and a smaller one can follow at once. */
  private async send(items: RowItem[]): Promise<Map<string, PushResult> | null> {
    const startedAt = this.timers.now();
    try {
      const { serverTime, results } = await this.connection.fetch<PushReply>({
        method: "POST",
        path: "/sync/push",
        json: { items: byPlace(items).map(wireItem) },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      if (!Array.isArray(results) || !Date.parse(serverTime)) throw new ApiError("garbled");
      this.local.clock.setByServer(serverTime);
      if (this.timers.now() - startedAt < QUICK_MS) this.size = Math.min(2 * this.size, LIMITS.pushItems);
      const answers = results.filter((answer) => isObject(answer) && RESULTS.includes(answer.result));
      return new Map(answers.map((answer) => [answer.id, answer]));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.failure === "timeout" || error.status === 413) this.size = Math.ceil(items.length / 2);
      if (error.status === 413 && items.length > 1) return null;
      await this.local.inTurn(() => this.local.outbox.noteFailure(items, error.failure));
      throw error;
    }
  }
}

const wireItem = ({ id, table, op, payload }: RowItem): PushItem => ({ id, table, op, payload });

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

function settleAnswers(local: Local, items: RowItem[], results: Map<string, PushResult>): Promise<void> {
  const edits: Edit[] = [];
  const accepted: RowItem[] = [];
  const refused: Refusal[] = [];
  for (const item of items) {
    const answer = results.get(item.id);
    if (!answer) continue;
    const { result, reason = "invalid", field = null, row, gone } = answer;
    if (result === "ok") accepted.push(item);
    else refused.push({ ...item, cause: result === "conflict" ? result : reason, field });

    // A refused change never reached the store's rows, so without the server's row there is nothing to undo.
    if (row)
      edits.push({
        table: item.table,
        row: item.table === "attendance" ? withoutId(row as Mark) : row,
        gone: false,
      });
    else if (result === "ok") edits.push({ ...editOf(item), ...(gone && { gone }) });
  }
  return local.settle(edits, accepted, refused);
}

const withoutId = ({ id, ...mark }: Mark): Mark => mark;

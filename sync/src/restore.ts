// The server was put back to a backup, and has lost some of what this phone sent or saw.
import type { HistoryMark } from "@field/core";
import { isRefusal, type RequestError } from "./errors";
import type { Local } from "./local";
import { affectedTables } from "./overlay";
import { KEPT_MS } from "./sent";
import { afresh } from "./store";

export const isRestored = (error: unknown): error is RequestError =>
  isRefusal(error) && error.code === "restored";

/** For this long, what an item depends on may still be on another phone. */
export const isAfterRestore = ({ store, clock }: Local): boolean =>
  clock.setting.serverTime < (store.notes.restoredAt ?? -Infinity) + KEPT_MS;

/** In one step, so that the phone never takes the new history and forgets what it owes. */
export async function takeRestore(local: Local, { reply }: RequestError): Promise<void> {
  const { store, sent, outbox } = local;
  await store.transaction(async () => {
    await sent.makeAllDue();
    await store.note({
      history: reply?.history as HistoryMark,
      // The phone's clock may be wrong, so the 14 days start at the end of this sync.
      restoredAt: Number.MAX_SAFE_INTEGER,
      position: afresh(store.notes.position),
    });
  });
  outbox.sendFirst(await sent.dueItems());
  local.announce(outbox.items.flatMap(affectedTables));
}

/** For when the server has just given the time. */
export async function dateRestore({ store, clock }: Local): Promise<void> {
  const { serverTime } = clock.setting;
  if ((store.notes.restoredAt ?? 0) > serverTime) await store.note({ restoredAt: serverTime });
}

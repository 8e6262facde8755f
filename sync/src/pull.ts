import { addDays, firstHeldDay, TABLE_NAMES, type PullReply, type TableName } from "@field/core";
import type { Connection } from "./connection";
import { PERSONAL } from "./erasure";
import { ApiError } from "./errors";
import type { Local } from "./local";
import { fetchPage } from "./pages";
import type { SyncStatus } from "./types";

/**
 * Pulls until the answer fits in one page. A longer download skips rows that change while it runs, so only
 * a single page, being one snapshot of the server, proves that the phone's copy is whole.
 */
export async function pullAll(
  local: Local,
  connection: Connection,
  onProgress: (download: SyncStatus["download"]) => void,
): Promise<void> {
  let rows = 0;
  for (;;) {
    const reply = await nextPage(local, connection);
    if (!reply) continue;
    const whole = await local.inTurn(() => takePage(local, reply));
    if (whole) return local.inTurn(() => tidyUp(local));
    const tables = tablesIn(reply.changes);
    for (const table of tables) rows += reply.changes[table]?.length ?? 0;
    onProgress({ rows, table: tables.at(-1) ?? "attendance" });
  }
}

const tablesIn = (lists: Partial<Record<TableName, unknown[]>>): TableName[] =>
  TABLE_NAMES.filter((table) => lists[table]?.length);

/** Null when the server no longer knows the page, and the download must start again. */
async function nextPage(local: Local, connection: Connection): Promise<PullReply | null> {
  const { position } = local.store.notes;
  try {
    const reply = await fetchPage(connection, "/sync/pull", {
      since: position.since ?? undefined,
      page: position.page ?? undefined,
      pending: local.outbox.rowItems.length,
    });
    if (reply.user.id !== local.user.id) throw new ApiError("garbled");
    local.clock.setByServer(reply.serverTime);
    return reply;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "invalid_page" && position.page)) throw error;
    await local.inTurn(() => local.store.note({ position: { ...position, page: null } }));
    return null;
  }
}

/** Stores a page with its position, and says whether the copy is now whole. */
async function takePage(local: Local, reply: PullReply): Promise<boolean> {
  const { store, clock, events } = local;
  const before = store.notes.position;
  const reset = !before.page && reply.reset;
  const whole = !before.page && !reply.nextPage;
  const sweepDue = reset || before.sweepDue;
  takeUser(local, reply);

  // Before the position moves on, since news of a deletion comes only once.
  const erased = erasedIn(reply);
  if (erased.length > 0) await local.erase(erased);

  const changed = await store.transaction(async () => {
    await store.note({
      clock: clock.setting,
      position: {
        since: reply.nextPage ? before.since : reply.cursor,
        page: reply.nextPage,
        copy: before.copy + Number(reset),
        sweepDue: sweepDue && !whole,
        lastSyncAt: whole ? reply.serverTime : before.lastSyncAt,
      },
    });
    for (const table of tablesIn(reply.changes)) await store.put(table, reply.changes[table] ?? []);
    for (const table of tablesIn(reply.removed)) await store.remove(table, { id: reply.removed[table] });
    const swept = whole && sweepDue ? await store.sweep() : [];
    const aged = whole ? await dropOldDays(local) : [];
    const tables = [...tablesIn(reply.changes), ...tablesIn(reply.removed), ...swept, ...aged];
    if (tables.includes("students")) await local.photos.dropStaleCopies();
    if (erased.length > 0 || swept.length > 0) await store.rewritePersonalTables();
    return tables;
  });

  const departed = [...erased, ...(reply.removed.students ?? [])];
  if (reset && before.since) {
    local.slices.clear();
    events.emit("forget", { studentIds: "all" });
  } else if (departed.length > 0) {
    events.emit("forget", { studentIds: departed });
  }
  local.announce(erased.length > 0 ? [...changed, ...PERSONAL] : changed);
  return whole;
}

function erasedIn({ changes: { students = [] }, erased = [] }: PullReply): string[] {
  const deleted = students.filter(({ status }) => status === "deleted").map(({ id }) => id);
  return [...new Set([...deleted, ...erased])];
}

function takeUser(local: Local, { user, utcOffsetMinutes }: PullReply): void {
  const { clock } = local;
  if (JSON.stringify([user, utcOffsetMinutes]) === JSON.stringify([local.user, clock.utcOffsetMinutes]))
    return;
  local.user = user;
  clock.utcOffsetMinutes = utcOffsetMinutes;
  local.events.emit("user", { user, utcOffsetMinutes });
}

/** Names the tables that had any. */
async function dropOldDays({ store, clock }: Local): Promise<TableName[]> {
  const date = { to: addDays(firstHeldDay(clock.today()), -1) };
  const aged: TableName[] = [];
  for (const table of ["attendance", "sessionLogs"] as const) {
    if (await store.remove(table, { date })) aged.push(table);
  }
  return aged;
}

async function tidyUp({ discards, photos, outbox, clock }: Local): Promise<void> {
  await discards.expire(clock.now());
  // A kill or a failed save can leave bytes that no item names.
  await photos.keepUnsent(outbox.photoItems);
}

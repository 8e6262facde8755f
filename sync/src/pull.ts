import { addDays, firstHeldDay, TABLE_NAMES, type PullReply, type TableName } from "@field/core";
import type { Connection } from "./connection";
import { ApiError } from "./errors";
import type { Local } from "./local";
import { fetchPage } from "./pages";
import type { SyncStatus } from "./types";

const WINDOWED: TableName[] = ["attendance", "sessionLogs"];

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
  const { store, clock } = local;
  const before = store.notes.position;
  const reset = !before.page && reply.reset;
  const whole = !before.page && !reply.nextPage;
  const changed = new Set([...tablesIn(reply.changes), ...tablesIn(reply.removed)]);
  const removedStudents = reply.removed.students ?? [];
  takeUser(local, reply);

  // Before the position moves on: a deletion arrives only once.
  const deleted = (reply.changes.students ?? [])
    .filter(({ status }) => status === "deleted")
    .map(({ id }) => id);
  const erased = [...new Set([...deleted, ...(reply.erased ?? [])])];
  const wasListed = erased.length > 0 && (await local.erase(erased));

  await store.transaction(async () => {
    const wasHeld = erased.length > 0 && (await store.read("students", { id: erased })).length > 0;
    const position = {
      since: reply.nextPage ? before.since : reply.cursor,
      page: reply.nextPage,
      copy: before.copy + Number(reset),
      sweepDue: !whole && (reset || before.sweepDue),
      vacuumDue: before.vacuumDue || wasListed || wasHeld || removedStudents.length > 0,
      lastSyncAt: whole ? reply.serverTime : before.lastSyncAt,
    };
    await store.note({ position, clock: clock.setting });
    for (const table of tablesIn(reply.changes)) await store.put(table, reply.changes[table] ?? []);
    for (const table of tablesIn(reply.removed)) await store.remove(table, { id: reply.removed[table] });

    if (whole && (reset || before.sweepDue)) {
      const swept = await store.sweep();
      for (const table of swept) changed.add(table);
      if (swept.includes("students")) await store.note({ position: { ...position, vacuumDue: true } });
    }
    for (const table of whole ? WINDOWED : []) {
      if (await store.remove(table, { date: { to: addDays(firstHeldDay(clock.today()), -1) } }))
        changed.add(table);
    }
    if (changed.has("students")) await local.photos.dropStaleCopies();
  });

  if (reset && before.since) {
    local.slices.clear();
    local.events.emit("forget", { studentIds: "all" });
  } else if (erased.length + removedStudents.length > 0) {
    local.events.emit("forget", { studentIds: [...erased, ...removedStudents] });
  }
  local.announce([...changed, ...(erased.length > 0 ? PERSONAL : [])]);
  return whole;
}

const PERSONAL = ["students", "assessments", "deletionRequests", "photos"] as const;

function takeUser(local: Local, { user, utcOffsetMinutes }: PullReply): void {
  const { clock } = local;
  if (JSON.stringify(user) === JSON.stringify(local.user) && utcOffsetMinutes === clock.utcOffsetMinutes)
    return;
  local.user = user;
  clock.utcOffsetMinutes = utcOffsetMinutes;
  local.events.emit("user", { user, utcOffsetMinutes });
}

async function tidyUp({ store, discards, photos, outbox, clock }: Local): Promise<void> {
  await discards.expire(clock.now());
  // A kill or a failed save can leave bytes that no item names.
  await photos.keepUnsent(outbox.photoItems);
  // It needs free space; without it, the next sync tries again.
  if (store.notes.position.vacuumDue) await store.vacuum().catch(() => undefined);
}

import {
  addDays,
  DAY_MS,
  dayAt,
  firstHeldDay,
  HISTORY_TABLES,
  PERSONAL_TABLES,
  TABLE_NAMES,
  toInstant,
  type Instant,
  type PullReply,
  type TableName,
} from "@field/core";
import type { Connection } from "./connection";
import { eraseStudents } from "./erasure";
import { RequestError } from "./errors";
import type { Local } from "./local";
import { fetchPage } from "./pages";
import { listReplacedMarks } from "./replaced-marks";
import { dateRestore } from "./restore";
import { KEPT_MS } from "./sent";
import { afresh, type Position } from "./store";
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
  const { lastSyncAt } = local.store.notes.position;
  let rows = 0;
  for (;;) {
    const reply = await nextPage(local, connection);
    if (!reply) continue;
    const whole = await local.inTurn(() => takePage(local, reply));
    if (whole) return local.inTurn(() => tidyUp(local, lastSyncAt ? Date.parse(lastSyncAt) : 0));
    for (const table of tablesIn(reply.changes)) rows += reply.changes[table]?.length ?? 0;
    onProgress({ rows, todayReady: reply.todayReady ?? false });
  }
}

const tablesIn = (lists: Partial<Record<TableName, unknown[]>>): TableName[] =>
  TABLE_NAMES.filter((table) => lists[table]?.length);

/** Null when the server no longer knows the page, and the download must start again. */
async function nextPage(local: Local, connection: Connection): Promise<PullReply | null> {
  const { position, history } = local.store.notes;
  try {
    const reply = await fetchPage(connection, "/sync/pull", {
      since: position.since ?? undefined,
      page: position.page ?? undefined,
      erasedSince: position.since ? undefined : (position.erasedSince ?? oldestWorkAt(local)),
      history,
      pending: local.outbox.rowItems.length,
    });
    if (reply.user.id !== local.user.id) throw new RequestError("garbled");
    local.clock.setByServer(reply.serverTime);
    return reply;
  } catch (error) {
    if (!(error instanceof RequestError && error.code === "invalid_page" && position.page)) throw error;
    await local.inTurn(() => local.store.note({ position: { ...position, page: null } }));
    return null;
  }
}

/** Work that outlived the store may name a child who was deleted while its maker was offline. */
function oldestWorkAt({ outbox, discards, store }: Local): Instant | undefined {
  const [oldest] = [...outbox.items, ...discards.items].map(({ savedAt }) => savedAt).sort();
  return oldest ? toInstant(Date.parse(oldest) - 30 * DAY_MS) : store.notes.signedInAt;
}

/** Where the phone stands once it has stored this page. */
function positionAfter(before: Position, reply: PullReply): Position & { whole: boolean } {
  const reset = !before.page && reply.reset;
  const firstDay = firstHeldDay(dayAt(Date.parse(reply.serverTime), reply.utcOffsetMinutes));
  // When the server's clock is put back, days that had aged out are wanted again.
  const lacksDays = !reset && firstDay < (before.firstDay ?? "");
  const whole = !before.page && !reply.nextPage && !lacksDays;
  const position = {
    since: reply.nextPage ? before.since : reply.cursor,
    erasedSince: reply.nextPage ? before.erasedSince : undefined,
    page: reply.nextPage,
    copy: before.copy + Number(reset),
    sweepDue: (reset || before.sweepDue) && !whole,
    lastSyncAt: whole ? reply.serverTime : before.lastSyncAt,
    firstDay,
  };
  return { ...(lacksDays ? afresh(position) : position), whole };
}

/** Stores a page with its position, and says whether the copy is now whole. */
async function takePage(local: Local, reply: PullReply): Promise<boolean> {
  const { store, clock } = local;
  const before = store.notes.position;
  const { whole, ...position } = positionAfter(before, reply);
  const reset = position.copy > before.copy;
  takeUser(local, reply);

  // Before the position moves on, since news of a deletion comes only once.
  const erased = erasedIn(reply);
  const erasedHere = erased.length > 0 && (await eraseStudents(local, erased));

  const changed = await store.transaction(async () => {
    await store.note({ clock: clock.setting, position, history: reply.history });
    for (const table of tablesIn(reply.changes)) await store.put(table, reply.changes[table] ?? []);
    // By key for marks, which come without ids.
    for (const table of tablesIn(reply.removed)) await store.remove(table, { id: reply.removed[table] });
    const swept = whole && (reset || before.sweepDue) ? await store.sweep() : [];
    const aged = whole ? await dropOldDays(local) : [];
    const tables = [...tablesIn(reply.changes), ...tablesIn(reply.removed), ...swept, ...aged];
    const photosDropped = tables.includes("students") && (await local.photos.dropStaleCopies());
    const studentsLeft = swept.includes("students") || Boolean(reply.removed.students?.length);
    if (erasedHere || studentsLeft)
      await store.rewrite([...PERSONAL_TABLES, "sessionLogs", "outbox", "sent"]);
    if (erasedHere || (studentsLeft && photosDropped)) await store.rewrite(["photos", "ownPhotos"]);
    return tables;
  });

  const replaced = reset && before.lastSyncAt !== null;
  if (replaced) local.slices.clear();
  if (replaced || erased.length > 0 || reply.removed.students?.length) local.events.emit("forget", null);
  local.announce(erased.length > 0 ? [...changed, ...PERSONAL_TABLES, "photos"] : changed);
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
  for (const table of HISTORY_TABLES) {
    if (await store.remove(table, { date })) aged.push(table);
  }
  return aged;
}

async function tidyUp(local: Local, previousSync: number): Promise<void> {
  const { discards, photos, outbox, sent, clock } = local;
  await listReplacedMarks(local);
  await dateRestore(local);
  await discards.expire(clock.now());
  // Counted from the sync before, so that one wrong reading of the server's clock loses nothing.
  await sent.removeSentBefore(Math.min(previousSync, clock.now()) - KEPT_MS);
  // A kill or a failed save can leave bytes that no item names.
  await photos.keepOwn(outbox.photoItems);
}

// Whoever's mark lost is told, also when theirs reached the server first.
import { firstHeldDay, keyOf, placeIdOf, type Mark } from "@field/core";
import type { Refusal } from "./discards";
import type { RowItem } from "./items";
import type { Local } from "./local";

export function replacedMark(item: RowItem, stored: Mark | null | undefined): Refusal {
  const replacedBy = { status: stored?.status ?? null, userId: stored?.markedBy ?? null };
  return { ...item, cause: "conflict", field: null, replacedBy };
}

/** Once the store is whole, holds the marks that this phone sent against it. */
export async function listReplacedMarks(local: Local): Promise<void> {
  const { sent, outbox, user } = local;
  const keyOfItem = ({ payload }: RowItem): string => keyOf("attendance", payload);
  const found = (await sent.replacedMarks()).filter(
    ({ item }) => !outbox.edits.get("attendance")?.has(keyOfItem(item)),
  );
  if (found.length === 0) return;
  const isOnRoster = await rosterTest(
    local,
    found.map(({ item }) => item.payload as Mark),
  );
  const lost = found.filter(({ item, stored }) =>
    stored ? stored.markedBy !== user.id : isOnRoster(item.payload as Mark),
  );
  await local.discard(lost.map(({ item, stored }) => replacedMark(item, stored)));
  await sent.stopWatching(found.map(({ item }) => keyOfItem(item)));
}

/** A mark that is missing was taken back, unless its day, or the child's place there, has left the phone too. */
async function rosterTest({ store, clock }: Local, marks: Mark[]): Promise<(mark: Mark) => boolean> {
  const studentId = marks.map((mark) => mark.studentId);
  const places = [
    ...(await store.read("enrolments", { studentId })),
    ...(await store.read("groupMembers", { studentId })),
  ];
  const nameOf = (row: Parameters<typeof placeIdOf>[0] & { studentId: string }): string =>
    placeIdOf(row) + row.studentId;
  const rosters = new Set(places.map(nameOf));
  return (mark) => mark.date >= firstHeldDay(clock.today()) && rosters.has(nameOf(mark));
}

import {
  centerEntries,
  dayAt,
  reachOf,
  THRESHOLDS,
  type BatchFacts,
  type CenterEngagement,
  type TutorSync,
} from "@field/core";
import { loadViewer } from "../access/viewer";
import { todayOf, type Context } from "../context";
import type { Db } from "../db/database";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";
import { readCounts, type BatchRow, type Choice, type Counts, type StaffRow } from "./counts";
import { Tally } from "./tally";

async function countsInReach(tx: Db, userId: string, choice: Choice, tally: Tally): Promise<Counts> {
  const { reach } = await loadViewer(tx, userId);
  if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
  const counts = await readCounts(tx, reach, choice, tally.windows);
  if (!counts.hasProgram) throw new ApiError(404, "unknown_program");
  if (choice.classId && !counts.classes.some(({ id }) => id === choice.classId))
    throw new ApiError(404, "unknown_class");
  if (choice.centerId && counts.centers.length === 0)
    throw reach.everything ? new ApiError(404, "unknown_center") : new ApiError(403, "out_of_reach");
  return counts;
}

/** A named tutor who is disabled, has never signed in or no longer reaches the center cannot mark the batch. */
function activeTutors(staff: StaffRow[], utcOffsetMinutes: number): (batch: BatchRow) => TutorSync[] {
  const active = new Map(
    staff
      .filter(({ status }) => status === "active")
      .map((member) => {
        const { id: userId, name, lastCleanSyncAt: syncedAt } = member;
        const syncedOn = syncedAt && dayAt(Date.parse(syncedAt), utcOffsetMinutes);
        return [userId, { tutor: { userId, name, syncedOn }, centerIds: reachOf(member, [], []).centerIds }];
      }),
  );
  return ({ tutorIds, centerId }) =>
    tutorIds.flatMap((id) => {
      const found = active.get(id);
      return found?.centerIds.includes(centerId) ? found.tutor : [];
    });
}

export async function engagement(
  context: Context,
  userId: string,
  choice: Choice,
  withBatches: boolean | undefined,
): Promise<CenterEngagement[]> {
  const today = todayOf(context);
  const tally = new Tally(choice.range, today);
  const counts = await snapshot(context.db, (tx) => countsInReach(tx, userId, choice, tally));

  const titles = new Map(counts.classes.map(({ id, title }) => [id, title]));
  const tutorsOf = activeTutors(counts.staff, context.utcOffsetMinutes());
  const rowsOf = new Map(counts.centers.map(({ centerId }) => [centerId, [] as BatchRow[]]));
  for (const row of counts.batches) rowsOf.get(row.centerId)?.push(row);

  const listsBatches = withBatches ?? counts.centers.length <= THRESHOLDS.centersWithBatches;
  const entryOf = centerEntries(choice.range, today);
  const noWeeks = (): number[] => Array<number>(THRESHOLDS.trendWeeks).fill(0);
  return counts.centers.map((center) => {
    const weeks = { present: noWeeks(), absent: noWeeks() };
    const facts: BatchFacts[] = [];
    for (const row of rowsOf.get(center.centerId) ?? []) {
      // A batch of another program's class has no title here.
      const title = titles.get(row.classId);
      if (title) facts.push(tally.factsOf(row, weeks, title, tutorsOf(row)));
    }
    const entry: CenterEngagement = entryOf({ ...center, weeks }, facts);
    if (!listsBatches) entry.batches = undefined;
    return entry;
  });
}

import {
  centerEntries,
  dayAt,
  reachOf,
  THRESHOLDS,
  trendMondays,
  type BatchFacts,
  type CenterEngagement,
  type TutorSync,
  type WeeklyMarks,
} from "@field/core";
import { and, eq } from "drizzle-orm";
import { loadViewer } from "../access/viewer";
import { todayOf, type Context } from "../context";
import type { Db } from "../db/database";
import { programs, skillClasses } from "../db/schema";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";
import { readCounts, type BatchRow, type Choice, type StaffRow } from "./counts";

async function checkChoice(tx: Db, { programId, classId }: Choice): Promise<void> {
  if (!(await tx.$count(programs, eq(programs.id, programId)))) throw new ApiError(404, "unknown_program");
  if (!classId) return;
  const inProgram = and(eq(skillClasses.id, classId), eq(skillClasses.programId, programId));
  if (!(await tx.$count(skillClasses, inProgram))) throw new ApiError(404, "unknown_class");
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
  const counts = await snapshot(context.db, async (tx) => {
    const { reach } = await loadViewer(tx, userId);
    if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
    await checkChoice(tx, choice);
    const found = await readCounts(tx, reach, choice, today);
    if (choice.centerId && found.centers.length === 0)
      throw reach.everything ? new ApiError(404, "unknown_center") : new ApiError(403, "out_of_reach");
    return found;
  });

  const mondays = trendMondays(choice.range, today);
  const tutorsOf = activeTutors(counts.staff, context.utcOffsetMinutes());
  const centers = new Map(
    counts.centers.map((center) => {
      const weeks: WeeklyMarks = { present: mondays.map(() => 0), absent: mondays.map(() => 0) };
      return [center.centerId, { center: { ...center, weeks }, facts: [] as BatchFacts[] }];
    }),
  );
  for (const batch of counts.batches)
    centers.get(batch.centerId)?.facts.push({ ...batch, tutors: tutorsOf(batch) });
  for (const { centerId, monday, present, absent } of counts.weeks) {
    const weeks = centers.get(centerId)?.center.weeks;
    if (!weeks) continue;
    weeks.present[mondays.indexOf(monday)] = present;
    weeks.absent[mondays.indexOf(monday)] = absent;
  }

  const entryOf = centerEntries(choice.range, today);
  const listsBatches = withBatches ?? centers.size <= THRESHOLDS.centersWithBatches;
  return [...centers.values()].map(({ center, facts }) => {
    const { batches, ...entry } = entryOf(center, facts);
    return listsBatches ? { ...entry, batches } : entry;
  });
}

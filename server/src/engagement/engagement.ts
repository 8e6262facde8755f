import {
  centerEntries,
  dayAt,
  seesBatch,
  THRESHOLDS,
  worksAtCenters,
  type CenterEngagement,
  type DayRange,
  type TutorSync,
  type User,
} from "@field/core";
import type { Context } from "../context";
import { resolveChoice, type Choice } from "./choice";
import { readCenters, type StaffRow } from "./counts";
import { BatchCounter } from "./tally";

/** A batch's named tutor can mark it only while they are one of these. */
function activeTutors(staff: StaffRow[], utcOffsetMinutes: number): Map<string, TutorSync> {
  return new Map(
    staff
      .filter(({ role }) => worksAtCenters(role))
      .map(({ id: userId, name, lastCleanSyncAt: syncedAt }) => [
        userId,
        { userId, name, syncedOn: syncedAt && dayAt(Date.parse(syncedAt), utcOffsetMinutes) },
      ]),
  );
}

/** An entry for each center in the user's reach. `range` is null for all time. */
export async function engagement(
  context: Context,
  user: User,
  choice: Choice & { range: DayRange | null; batches?: boolean },
): Promise<CenterEngagement[]> {
  const { query, titles } = await resolveChoice(context, user, choice);
  const counter = new BatchCounter(choice.range, query.today);
  const centers = await readCenters(context.db, { ...query, ...counter.needs });
  const entryOf = centerEntries(choice.range, query.today);
  const listsBatches = choice.batches ?? centers.length <= THRESHOLDS.centersWithBatches;
  const utcOffsetMinutes = context.utcOffsetMinutes();

  return centers.map(({ centerId, name, district, archived, batches, staff }) => {
    const tutors = activeTutors(staff, utcOffsetMinutes);
    const seen = batches.filter((row) => seesBatch(user, row));
    const facts = seen.map((row) => {
      const named = row.tutorIds.map((id) => tutors.get(id)).filter((tutor) => tutor !== undefined);
      return counter.factsOf(row, titles.get(row.classId) ?? "", named);
    });
    const entry: CenterEngagement = entryOf(
      { centerId, name, district, archived, weeks: counter.weeksOf(seen) },
      facts,
    );
    if (!listsBatches) entry.batches = undefined;
    return entry;
  });
}

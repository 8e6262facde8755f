// Whether a past period will read the same next month.
import { addDays, type Day, type DayRange } from "../dates";
import { MARKING_WINDOW_DAYS } from "../rules";
import { mayHoldMarks } from "./freshness";
import { runsDuring } from "./periods";
import type { BatchEngagement, CenterEngagement, Unsettled } from "./types";

export function unsettledIn(range: DayRange | null, batches: readonly BatchEngagement[]): Unsettled {
  const unsettled = { batches: 0, statuses: 0 };
  for (const batch of batches) {
    if (!range || !runsDuring(batch, range) || batch.enrolled === 0) continue;
    const endsInRange = batch.endDate <= range.to;
    const lastDay = endsInRange ? batch.endDate : range.to;
    if (batch.tutors.some((tutor) => mayHoldMarks(tutor, lastDay))) unsettled.batches += 1;
    if (endsInRange) unsettled.statuses += batch.openStatuses;
  }
  return unsettled;
}

export interface Settling extends Unsettled {
  /** The last day on which tutors may still mark the range, while that day has not passed. */
  markableUntil: Day | null;
}

/** Null while the range is still running. */
export function settlingOf(
  range: DayRange,
  today: Day,
  centers: readonly Pick<CenterEngagement, "unsettled">[],
): Settling | null {
  if (range.to >= today) return null;
  const until = addDays(range.to, MARKING_WINDOW_DAYS);
  const sum = (name: keyof Unsettled): number =>
    centers.reduce((all, { unsettled }) => all + unsettled[name], 0);
  return { markableUntil: today <= until ? until : null, batches: sum("batches"), statuses: sum("statuses") };
}

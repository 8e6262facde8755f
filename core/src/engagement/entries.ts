// Turns the database's counts into the entries of `GET /engagement`.
import type { Day, DayRange } from "../dates";
import { attendancePct, completionPct } from "../formulas";
import { isRunning } from "../rules";
import { compareText } from "../text";
import { batchFlags, centerFlags } from "./flags";
import { freshnessOn, mergeGaps, type Marking } from "./freshness";
import { unsettledIn } from "./settling";
import { runsDuring } from "./periods";
import { totalOf } from "./totals";
import type { BatchEngagement, CenterEngagement, EngagementCounts } from "./types";

export interface BatchFacts extends Marking, Pick<BatchEngagement, "batchId" | "title" | "lastMarkedOn"> {
  counts: EngagementCounts;
  /** Enrolments that are neither completed nor dropped today. */
  continuing: number;
}

export type CenterFacts = Pick<CenterEngagement, "centerId" | "name" | "district" | "archived" | "weeks">;

function batchEntry(batch: BatchFacts, today: Day, judge: ReturnType<typeof freshnessOn>): BatchEngagement {
  const { batchId, title, startDate, endDate, tutors, lastMarkedOn, counts } = batch;
  const freshness = judge(batch);
  const openStatuses = endDate < today ? batch.continuing : 0;
  const lacksTutor = tutors.length === 0 && isRunning(batch, today);
  return {
    batchId,
    title,
    startDate,
    endDate,
    avgAttendancePct: attendancePct(counts),
    completionPct: completionPct(counts),
    ...counts,
    flags: batchFlags(counts, freshness, { lacksTutor, openStatuses }),
    openStatuses,
    tutors,
    lastMarkedOn,
    ...freshness,
  };
}

/** A fixed order keeps the reply's ETag the same while nothing changes. */
const newestFirst = (a: BatchEngagement, b: BatchEngagement): number =>
  compareText(b.startDate, a.startDate) || compareText(a.batchId, b.batchId);

function isWorthListing(batch: BatchEngagement, range: DayRange | null): boolean {
  const overlaps = !range || runsDuring(batch, range);
  const { present, absent, excused, flags, waiting, unmarked } = batch;
  return overlaps || present + absent + excused + flags.length + waiting.length + unmarked.length > 0;
}

/** Gives the function that makes a center's entry, for a period (null is all time) as it stands today. */
export function centerEntries(
  range: DayRange | null,
  today: Day,
): (center: CenterFacts, batches: BatchFacts[]) => Required<CenterEngagement> {
  const judge = freshnessOn(today);
  return ({ centerId, name, district, archived, weeks }, facts) => {
    const all = facts.map((batch) => batchEntry(batch, today, judge)).sort(newestFirst);
    const batches = all.filter((batch) => isWorthListing(batch, range));
    const figures = totalOf(all);
    return {
      // Named one by one: in Node 20, opening with a spread makes the whole count nearly twice as slow.
      centerId,
      name,
      district,
      archived,
      weeks,
      ...figures,
      flags: centerFlags(figures, all),
      openStatuses: all.reduce((sum, batch) => sum + batch.openStatuses, 0),
      ...mergeGaps(all),
      asOf: today,
      unsettled: unsettledIn(range, all),
      batchCount: batches.length,
      batches,
    };
  };
}

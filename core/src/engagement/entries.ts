// Turns the database's counts into the entries of `GET /engagement`.
import type { Day, DayRange } from "../dates";
import { attendancePct, completionPct } from "../formulas";
import { isRunning } from "../rules";
import { compareText } from "../text";
import { batchAttention, centerAttention, noAttention } from "./flags";
import { freshnessOn, hasGaps, mergeGaps, noGaps, type Freshness, type Marking } from "./freshness";
import { runsDuring } from "./periods";
import { unsettledIn } from "./settling";
import { totalOf } from "./totals";
import type { BatchEngagement, CenterEngagement, EngagementCounts } from "./types";

export interface BatchFacts
  extends Marking, Pick<BatchEngagement, "batchId" | "title" | "name" | "lastMarkedOn"> {
  counts: EngagementCounts;
  /** Enrolments that are neither completed nor dropped today. */
  continuing: number;
}

export type CenterFacts = Pick<CenterEngagement, "centerId" | "name" | "district" | "archived" | "weeks">;

/** `freshness` is null at an archived center, where nothing needs attention. */
function batchEntry(batch: BatchFacts, today: Day, freshness: Freshness | null): BatchEngagement {
  const { counts, tutors } = batch;
  const openStatuses = batch.endDate < today ? batch.continuing : 0;
  const runsToday = freshness !== null && isRunning(batch, today);
  const { flags, tutorsByFlag } = freshness
    ? batchAttention(freshness, { recent: counts.recent, tutors, isRunning: runsToday, openStatuses })
    : noAttention();
  const { days, waiting, unmarked } = freshness ?? noGaps();
  // One spread, after the names: Node copies several, or a leading one, far more slowly.
  return {
    batchId: batch.batchId,
    title: batch.title,
    name: batch.name,
    startDate: batch.startDate,
    endDate: batch.endDate,
    tutors,
    lastMarkedOn: batch.lastMarkedOn,
    flags,
    tutorsByFlag,
    openStatuses,
    running: Number(runsToday && batch.rollDays.includes(today)),
    days,
    waiting,
    unmarked,
    avgAttendancePct: attendancePct(counts),
    completionPct: completionPct(counts),
    ...counts,
  };
}

/** A fixed order keeps the reply's ETag the same while nothing changes. */
const newestFirst = (a: BatchEngagement, b: BatchEngagement): number =>
  compareText(b.startDate, a.startDate) || compareText(a.batchId, b.batchId);

function isWorthListing(batch: BatchEngagement, range: DayRange | null): boolean {
  const { present, absent, excused, flags, slipping } = batch;
  const bearsOnPeriod = !range || runsDuring(batch, range) || present + absent + excused > 0;
  return bearsOnPeriod || flags.length > 0 || slipping > 0 || hasGaps(batch);
}

/** Gives the function that makes a center's entry, for a period (null is all time) as it stands today. */
export function centerEntries(
  range: DayRange | null,
  today: Day,
): (center: CenterFacts, batches: BatchFacts[]) => Required<CenterEngagement> {
  const freshnessOf = freshnessOn(today);
  return ({ centerId, name, district, archived, weeks }, facts) => {
    const all = facts
      .map((batch) => batchEntry(batch, today, archived ? null : freshnessOf(batch)))
      .sort(newestFirst);
    const batches = all.filter((batch) => isWorthListing(batch, range));
    const figures = totalOf(all);
    return {
      centerId,
      name,
      district,
      archived,
      weeks,
      asOf: today,
      openStatuses: all.reduce((sum, batch) => sum + batch.openStatuses, 0),
      running: all.reduce((sum, batch) => sum + batch.running, 0),
      unsettled: unsettledIn(range, all),
      batchCount: batches.length,
      batches,
      ...figures,
      ...(archived ? noAttention() : centerAttention(figures.recent, all)),
      ...mergeGaps(all),
    };
  };
}

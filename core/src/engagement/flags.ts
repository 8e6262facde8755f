import { attendancePct } from "../formulas";
import { THRESHOLDS } from "./thresholds";
import { changeInPoints } from "./totals";
import type { CountedMarks, EngagementCounts, Flag, Gaps } from "./types";

/** Worst first. */
export const FLAGS: readonly Flag[] = [
  "no_tutor",
  "not_synced",
  "not_marked",
  "low_attendance",
  "falling",
  "open_statuses",
];

export function attendanceBand(pct: number): "good" | "watch" | "low" {
  if (pct >= THRESHOLDS.goodPct) return "good";
  return pct >= THRESHOLDS.lowPct ? "watch" : "low";
}

const isEnough = ({ present, absent }: CountedMarks): boolean => present + absent >= THRESHOLDS.countedMarks;

function attendanceFlags(counts: EngagementCounts): Partial<Record<Flag, boolean>> {
  return {
    low_attendance: isEnough(counts) && (attendancePct(counts) ?? 0) < THRESHOLDS.lowPct,
    falling:
      isEnough(counts.latest) &&
      isEnough(counts.previous) &&
      (changeInPoints(counts) ?? 0) <= -THRESHOLDS.fallPoints,
  };
}

export function batchFlags(
  counts: EngagementCounts,
  { waiting, unmarked }: Gaps,
  { lacksTutor, openStatuses }: { lacksTutor: boolean; openStatuses: number },
): Flag[] {
  const raised = {
    no_tutor: lacksTutor,
    not_synced: waiting.some(({ days }) => days.length >= THRESHOLDS.missingDays),
    not_marked: unmarked.length >= THRESHOLDS.missingDays,
    open_statuses: openStatuses > 0,
    ...attendanceFlags(counts),
  };
  return FLAGS.filter((flag) => raised[flag]);
}

/** Attendance is judged on the center's pooled counts; it takes every other flag from its batches. */
export function centerFlags(counts: EngagementCounts, batches: readonly { flags: Flag[] }[]): Flag[] {
  const pooled = attendanceFlags(counts);
  return FLAGS.filter((flag) => pooled[flag] ?? batches.some(({ flags }) => flags.includes(flag)));
}

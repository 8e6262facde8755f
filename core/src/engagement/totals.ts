import { attendancePct, completionPct } from "../formulas";
import { THRESHOLDS } from "./thresholds";
import type { CountedMarks, EngagementCounts, EngagementFigures, WeeklyMarks } from "./types";

/** Pools counts, and takes the percentages from the sums. */
export function totalOf(parts: readonly EngagementCounts[]): EngagementFigures {
  const sum = (count: (part: EngagementCounts) => number): number =>
    parts.reduce((total, part) => total + count(part), 0);
  const side = (name: "latest" | "previous"): CountedMarks => ({
    present: sum((part) => part[name].present),
    absent: sum((part) => part[name].absent),
  });
  const counts = {
    enrolled: sum((part) => part.enrolled),
    girls: sum((part) => part.girls),
    completed: sum((part) => part.completed),
    dropped: sum((part) => part.dropped),
    present: sum((part) => part.present),
    absent: sum((part) => part.absent),
    excused: sum((part) => part.excused),
    latest: side("latest"),
    previous: side("previous"),
  };
  return { avgAttendancePct: attendancePct(counts), completionPct: completionPct(counts), ...counts };
}

/** The difference of the two percentages as shown, so that a reader's own subtraction agrees. */
export function changeInPoints({
  latest,
  previous,
}: Pick<EngagementCounts, "latest" | "previous">): number | null {
  const [now, before] = [attendancePct(latest), attendancePct(previous)];
  return now === null || before === null ? null : Math.round((now - before) * 10) / 10;
}

/** Pooled attendance for each week of the trend; null where nothing was marked. */
export function weeklyPct(parts: readonly { weeks: WeeklyMarks }[]): (number | null)[] {
  return Array.from({ length: THRESHOLDS.trendWeeks }, (_, week) => {
    const sum = (status: keyof WeeklyMarks): number =>
      parts.reduce((total, { weeks }) => total + (weeks[status][week] ?? 0), 0);
    return attendancePct({ present: sum("present"), absent: sum("absent") });
  });
}

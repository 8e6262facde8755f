import { attendancePct, completionPct, type EnrolmentCounts } from "../formulas";
import { THRESHOLDS } from "./thresholds";
import type { Comparison, EngagementCounts, EngagementFigures, WeeklyMarks } from "./types";

export const noCounts = (): EngagementCounts => ({
  enrolled: 0,
  girls: 0,
  completed: 0,
  dropped: 0,
  present: 0,
  absent: 0,
  excused: 0,
  latest: { present: 0, absent: 0 },
  previous: { present: 0, absent: 0 },
  finished: { enrolled: 0, completed: 0, dropped: 0 },
  recent: { latest: { present: 0, absent: 0 }, previous: { present: 0, absent: 0 } },
  slipping: 0,
});

function addEnrolments(sum: EnrolmentCounts, part: EnrolmentCounts): void {
  sum.enrolled += part.enrolled;
  sum.completed += part.completed;
  sum.dropped += part.dropped;
}

function addComparison(sum: Comparison, { latest, previous }: Comparison): void {
  sum.latest.present += latest.present;
  sum.latest.absent += latest.absent;
  sum.previous.present += previous.present;
  sum.previous.absent += previous.absent;
}

/** Pools counts, and takes the percentages from the sums. */
export function totalOf(parts: readonly EngagementCounts[]): EngagementFigures {
  const sum = noCounts();
  for (const part of parts) {
    addEnrolments(sum, part);
    addEnrolments(sum.finished, part.finished);
    addComparison(sum, part);
    addComparison(sum.recent, part.recent);
    sum.girls += part.girls;
    sum.present += part.present;
    sum.absent += part.absent;
    sum.excused += part.excused;
    sum.slipping += part.slipping;
  }
  return { avgAttendancePct: attendancePct(sum), completionPct: completionPct(sum), ...sum };
}

/** The difference of the two percentages as shown, so that a reader's own subtraction agrees. */
export function changeInPoints({ latest, previous }: Comparison): number | null {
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

import { attendancePct, type MarkCounts } from "../formulas";
import { THRESHOLDS } from "./thresholds";
import { changeInPoints } from "./totals";
import type {
  BatchEngagement,
  Comparison,
  CountedMarks,
  EngagementSummary,
  Flag,
  Gaps,
  NamedTutor,
} from "./types";

/** Worst first. */
export const FLAGS: readonly Flag[] = [
  "no_tutor",
  "low_attendance",
  "falling",
  "not_marked",
  "not_synced",
  "open_statuses",
];

export function attendanceBand(pct: number): "good" | "watch" | "low" {
  if (pct >= THRESHOLDS.goodPct) return "good";
  return pct >= THRESHOLDS.lowPct ? "watch" : "low";
}

const isEnough = ({ present, absent }: CountedMarks): boolean => present + absent >= THRESHOLDS.countedMarks;

/** Whether a percentage would mislead without the counts that it rests on. */
export function needsItsCounts(counts: MarkCounts): boolean {
  const all = counts.present + counts.absent + counts.excused;
  return all > 0 && (!isEnough(counts) || counts.excused / all >= THRESHOLDS.excusedShare);
}

const isLow = ({ latest }: Comparison): boolean =>
  isEnough(latest) && (attendancePct(latest) ?? 0) < THRESHOLDS.lowPct;

const isFalling = (recent: Comparison): boolean =>
  isEnough(recent.latest) &&
  isEnough(recent.previous) &&
  (changeInPoints(recent) ?? 0) <= -THRESHOLDS.fallPoints;

const isFarBehind = ({ days }: Gaps["waiting"][number]): boolean => days.length >= THRESHOLDS.missingDays;

type Attention = Pick<EngagementSummary, "flags" | "tutorsByFlag">;

/** Each flag that is raised, with each of its tutors once. */
function attentionOf(tutorsOf: (flag: Flag) => readonly NamedTutor[] | false): Attention {
  const attention: Attention = { flags: [], tutorsByFlag: {} };
  for (const flag of FLAGS) {
    const tutors = tutorsOf(flag);
    if (!tutors) continue;
    attention.flags.push(flag);
    attention.tutorsByFlag[flag] = tutors
      .filter(({ userId }, at) => tutors.findIndex((other) => other.userId === userId) === at)
      .map(({ userId, name }) => ({ userId, name }));
  }
  return attention;
}

export const noAttention = (): Attention => attentionOf(() => false);

export function batchAttention(
  { waiting, unmarked }: Gaps,
  batch: { recent: Comparison; tutors: NamedTutor[]; isRunning: boolean; openStatuses: number },
): Attention {
  const { recent, tutors } = batch;
  return attentionOf((flag) => {
    switch (flag) {
      case "no_tutor":
        return batch.isRunning && tutors.length === 0 && tutors;
      case "low_attendance":
        return isLow(recent) && tutors;
      case "falling":
        return isFalling(recent) && tutors;
      case "not_marked":
        return unmarked.length >= THRESHOLDS.missingDays && tutors;
      case "not_synced":
        return waiting.some(isFarBehind) && waiting.filter(isFarBehind);
      case "open_statuses":
        return batch.openStatuses > 0 && tutors;
    }
  });
}

/** Attendance is judged on the center's pooled counts; it takes every other flag from its batches. */
export function centerAttention(recent: Comparison, batches: readonly BatchEngagement[]): Attention {
  const pooled: Partial<Record<Flag, boolean>> = {
    low_attendance: isLow(recent),
    falling: isFalling(recent),
  };
  return attentionOf((flag) => {
    if (pooled[flag] === false) return false;
    const raising = batches.filter(({ flags }) => flags.includes(flag));
    if (raising.length > 0) return raising.flatMap(({ tutorsByFlag }) => tutorsByFlag[flag] ?? []);
    // Small batches can raise together what none raises alone.
    const withAbsences = (batch: BatchEngagement): NamedTutor[] =>
      batch.recent.latest.absent > 0 ? batch.tutors : [];
    return pooled[flag] === true && batches.flatMap(withAbsences);
  });
}

// What `GET /engagement` answers with.
import type { Day } from "../dates";
import type { EnrolmentCounts, MarkCounts } from "../formulas";

export type CountedMarks = Pick<MarkCounts, "present" | "absent">;

/** Counts add up: batches to a center, and centers to the program. */
export interface EngagementCounts extends EnrolmentCounts, MarkCounts {
  girls: number;
  /** The two sides of the change in points; `comparedRanges` gives their dates. */
  latest: CountedMarks;
  previous: CountedMarks;
}

export interface EngagementFigures extends EngagementCounts {
  avgAttendancePct: number | null;
  completionPct: number | null;
}

export type Flag = "no_tutor" | "not_synced" | "not_marked" | "low_attendance" | "falling" | "open_statuses";

/** `due` is a class today that has no marks yet. */
export type DayState = "marked" | "not_marked" | "waiting" | "due" | "no_class";

export interface TutorSync {
  userId: string;
  name: string;
  /** When their phone last finished a sync with nothing left to send. */
  syncedOn: Day | null;
}

/** Recent class days that have no marks. */
export interface Gaps {
  /** The marks may still be on these phones. */
  waiting: (TutorSync & { days: Day[] })[];
  /** Every tutor has synced since, so nobody marked these. */
  unmarked: Day[];
}

/** Figures, and what stands behind them. All but the counts and attendance flags are as of today, whatever the period. */
export interface Standing extends EngagementFigures, Gaps {
  /** Worst first. */
  flags: Flag[];
  /** Enrolments of ended batches that are neither completed nor dropped. */
  openStatuses: number;
}

export interface BatchEngagement extends Standing {
  batchId: string;
  title: string;
  startDate: Day;
  endDate: Day;
  /** Those who can mark it. */
  tutors: TutorSync[];
  lastMarkedOn: Day | null;
  /** One for each day of `stripRange`; empty when the batch ran on none of them. */
  days: DayState[];
}

/** One number for each Monday of `trendMondays`. */
export interface WeeklyMarks {
  present: number[];
  absent: number[];
}

/** What may yet change a range's figures. All time has no end, so both are 0. */
export interface Unsettled {
  /** Batches with a tutor whose phone has not synced since their last day in the range. */
  batches: number;
  /** Open statuses of batches that ended in the range: closing one dates it at the batch's end. */
  statuses: number;
}

export interface CenterEngagement extends Standing {
  centerId: string;
  name: string;
  district: string;
  archived: boolean;
  /** The server's date when it counted. */
  asOf: Day;
  weeks: WeeklyMarks;
  unsettled: Unsettled;
  /** Batches that bear on the period or need attention now. */
  batchCount: number;
  /** Left out of a long list of centers, unless the request says `batches=true`. */
  batches?: BatchEngagement[];
}

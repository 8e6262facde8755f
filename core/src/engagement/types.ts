// What `GET /engagement` answers with.
import type { Day } from "../dates";
import type { EnrolmentCounts, MarkCounts } from "../formulas";

export type CountedMarks = Pick<MarkCounts, "present" | "absent">;

/** The two sides of a change in points; `comparedRanges` gives their dates. */
export interface Comparison {
  latest: CountedMarks;
  previous: CountedMarks;
}

/** Counts add up: batches to a center, and centers to a district and the program. */
export interface EngagementCounts extends EnrolmentCounts, MarkCounts, Comparison {
  girls: number;
  /** Of the batches that ended in the period, and before today. */
  finished: EnrolmentCounts;
  /** The last 28 days and the 28 before, whatever the period. */
  recent: Comparison;
  /** Students who are slipping today, whatever the period. */
  slipping: number;
}

export interface EngagementFigures extends EngagementCounts {
  avgAttendancePct: number | null;
  completionPct: number | null;
}

export type Flag = "no_tutor" | "low_attendance" | "falling" | "not_marked" | "not_synced" | "open_statuses";

/** `due` is a class today that has no marks yet. */
export type DayState = "marked" | "not_marked" | "waiting" | "due" | "no_class";

export interface NamedTutor {
  userId: string;
  name: string;
}

export interface TutorSync extends NamedTutor {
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

/** A center's or batch's figures for the period, and what needs attention today. */
export interface EngagementSummary extends EngagementFigures, Gaps {
  /** Worst first. */
  flags: Flag[];
  /** Whom to ring about each flag. */
  tutorsByFlag: Partial<Record<Flag, NamedTutor[]>>;
  /** Enrolments of ended batches that are neither completed nor dropped. */
  openStatuses: number;
  /** Batches that run today with someone on their roll. */
  running: number;
}

export interface BatchEngagement extends EngagementSummary {
  batchId: string;
  /** Its class's. */
  title: string;
  name: string | null;
  startDate: Day;
  endDate: Day;
  /** Those who can mark it. */
  tutors: TutorSync[];
  lastMarkedOn: Day | null;
  /** One for each day of `stripRange`; empty when the batch has not run lately. */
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

export interface CenterEngagement extends EngagementSummary {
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

import dayjs from "dayjs";
import { mondayOf, type Day, type DayRange } from "./dates";
import type { MarkCounts } from "./formulas";

export type TrendStep = "week" | "month" | "year";

/** Students with at least one step up, and with at least one step down. One student can be in both. */
export interface Movement {
  progressed: number;
  regressed: number;
}

export interface TrendPoint extends MarkCounts, Movement {
  /** A Monday, or the first day of a month or year. Days outside the asked range are never counted. */
  start: Day;
}

/** The reply of `GET /dashboards`. */
export interface Dashboard {
  counts: { schools: number; cohorts: number; students: number; activeTutors: number };
  attendance: MarkCounts & { pct: number | null };
  progression: Movement;
  step: TrendStep;
  /** Oldest first, with every step of the period, marked or not. */
  trend: TrendPoint[];
}

const MOST_WEEKS = 26;
const MOST_MONTHS = 36;

export function startOfStep(day: Day, step: TrendStep): Day {
  return step === "week" ? mondayOf(day) : dayjs.utc(day).startOf(step).format("YYYY-MM-DD");
}

/** The finest step that a phone's chart can draw a range in, and where each of its points starts. */
export function trendOver({ from, to }: DayRange): { step: TrendStep; starts: Day[] } {
  const points = (step: TrendStep): number =>
    dayjs.utc(to).diff(dayjs.utc(startOfStep(from, step)), step) + 1;
  const step = points("week") <= MOST_WEEKS ? "week" : points("month") <= MOST_MONTHS ? "month" : "year";
  const first = dayjs.utc(startOfStep(from, step));
  return {
    step,
    starts: Array.from({ length: points(step) }, (_, at) => first.add(at, step).format("YYYY-MM-DD")),
  };
}

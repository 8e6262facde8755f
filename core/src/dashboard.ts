import dayjs from "dayjs";
import { daysBetween, lastDays, mondayOf, type Day, type DayRange } from "./dates";
import type { MarkCounts } from "./formulas";
import { laterDay } from "./rules";

const TREND_STEPS = ["day", "week", "month", "year"] as const;
export type TrendStep = (typeof TREND_STEPS)[number];

/** Students with at least one step up, and with at least one step down. One student can be in both. */
export interface Movement {
  progressed: number;
  regressed: number;
}

export interface TrendPoint extends MarkCounts, Movement {
  /** The day, a Monday, or the first day of a month or year. Days outside the asked range are never counted. */
  start: Day;
}

/** Of the students assessed in the period: how many began at a level, and how many stood at it at the end. */
export interface LevelCount {
  levelId: string;
  baseline: number;
  now: number;
}

/** An end that is null is open. */
export interface OpenRange {
  from: Day | null;
  to: Day | null;
}

/** The reply of `GET /dashboards`. It repeats the dates asked for, so that a saved copy can be shown under them. */
export interface Dashboard extends OpenRange {
  counts: { schools: number; cohorts: number; students: number; activeTutors: number };
  /** Those counted. */
  cohortIds: string[];
  attendance: MarkCounts & { pct: number | null };
  progression: Movement;
  /** A level with nobody at it is left out. */
  levels: LevelCount[];
  step: TrendStep;
  /** Oldest first, with every step of the period, marked or not. */
  trend: TrendPoint[];
}

/** The most that a phone's chart can draw. */
const MOST_POINTS: Record<TrendStep, number> = { day: 14, week: 26, month: 36, year: Infinity };
/** With no `from`, a young organisation's trend still covers this many days. */
const SHORTEST_OPEN_TREND = 28;
/** Days further apart than this are taken for a mistyped year. */
const LONGEST_PAUSE = 366;

export function startOfStep(day: Day, step: TrendStep): Day {
  return step === "week" ? mondayOf(day) : dayjs.utc(day).startOf(step).format("YYYY-MM-DD");
}

/** The finest step that a range can be drawn in, and where each of its points starts. */
export function trendOver({ from, to }: DayRange): { step: TrendStep; starts: Day[] } {
  const points = (step: TrendStep): number =>
    dayjs.utc(to).diff(dayjs.utc(startOfStep(from, step)), step) + 1;
  const step = TREND_STEPS.find((size) => points(size) <= MOST_POINTS[size]) ?? "year";
  const first = dayjs.utc(startOfStep(from, step));
  return {
    step,
    starts: Array.from({ length: points(step) }, (_, at) => first.add(at, step).format("YYYY-MM-DD")),
  };
}

/** Days in order, split at each long pause. */
function spellsOf(days: readonly Day[]): (DayRange & { days: number })[] {
  const spells: (DayRange & { days: number })[] = [];
  for (const day of [...new Set(days)].sort()) {
    const last = spells.at(-1);
    if (last && daysBetween(last.to, day) <= LONGEST_PAUSE)
      Object.assign(last, { to: day, days: last.days + 1 });
    else spells.push({ from: day, to: day, days: 1 });
  }
  return spells;
}

/**
 * The days that a trend covers, given those within `asked` that have a record. It runs to today, or on to records
 * soon after it. An open start is that of the busiest spell of work, so a stray date does not stretch it.
 */
export function trendRange(asked: OpenRange, recorded: readonly Day[], today: Day): DayRange {
  const end = asked.to && asked.to < today ? asked.to : laterDay(today, asked.from ?? today);
  const spells = spellsOf([...recorded, end]).filter(({ from }) => from <= end);
  const to = spells.at(-1)?.to ?? end;
  const busiest = spells.reduce((best, spell) => (spell.days >= best.days ? spell : best));
  const shortest = lastDays(to, SHORTEST_OPEN_TREND).from;
  return { from: asked.from ?? (busiest.from < shortest ? busiest.from : shortest), to };
}

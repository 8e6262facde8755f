// Sums a batch's day-by-day counts into the periods that a reply needs.
import {
  comparedRanges,
  DAY_MS,
  daysOf,
  isWithin,
  noCounts,
  runsDuring,
  THRESHOLDS,
  trendMondays,
  watchedRange,
  type BatchFacts,
  type CountedMarks,
  type Day,
  type DayRange,
  type EngagementCounts,
  type WeeklyMarks,
} from "@field/core";
import type { DailyMarks, DailyRoll } from "../db/schema";
import type { BatchRow } from "./counts";

const numberOf = (day: Day): number => Date.parse(day) / DAY_MS;
const spanOf = ({ from, to }: DayRange): { first: number; last: number } => ({
  first: numberOf(from),
  last: numberOf(to),
});

const earliest = (...days: Day[]): Day => days.reduce((a, b) => (a < b ? a : b));

const NO_MARKS: DailyMarks = { day: [], present: [], absent: [], excused: [] };
const NO_ROLL: DailyRoll = { day: [], joined: [], girls: [], completed: [], dropped: [] };

/** The sum of one of a table's counts over the days from `first` to `last`. */
function sumOf(days: number[], counts: number[], first: number, last: number): number {
  let sum = 0;
  for (let at = 0; at < days.length; at += 1) if (first <= days[at]! && days[at]! <= last) sum += counts[at]!;
  return sum;
}

const marksIn = (
  { day, present, absent }: DailyMarks,
  { first, last }: ReturnType<typeof spanOf>,
): CountedMarks => ({
  present: sumOf(day, present, first, last),
  absent: sumOf(day, absent, first, last),
});

const upTo = (roll: DailyRoll, counts: number[], last: number): number =>
  sumOf(roll.day, counts, -Infinity, last);

/** A student attends on the day that they complete, but is gone on the day that they drop out. */
const rollSizeOn = (roll: DailyRoll, day: number): number =>
  upTo(roll, roll.joined, day) - upTo(roll, roll.dropped, day) - upTo(roll, roll.completed, day - 1);

/** Counts one request's batches, for a period (null is all time) as it stands today. */
export class BatchCounter {
  /** No figure needs marks before the one day, nor the roll of a batch that ended before the other. */
  readonly needs: { marksFrom: Day; rollsFrom: Day };
  private readonly spans;
  private readonly firstMonday: number;
  private readonly watched: DayRange;
  private readonly watchedDays: { day: Day; number: number }[];

  constructor(
    private readonly range: DayRange | null,
    private readonly today: Day,
  ) {
    const [chosen, recent] = [comparedRanges(range, today), comparedRanges(null, today)];
    const [monday = today] = trendMondays(range, today);
    this.spans = {
      latest: spanOf(chosen.latest),
      previous: spanOf(chosen.previous),
      recentLatest: spanOf(recent.latest),
      recentPrevious: spanOf(recent.previous),
    };
    this.firstMonday = numberOf(monday);
    this.watched = watchedRange(today);
    this.needs = {
      marksFrom: earliest(chosen.previous.from, recent.previous.from, monday),
      rollsFrom: range ? earliest(range.from, this.watched.from) : "-infinity",
    };
    this.watchedDays = daysOf(this.watched).map((day) => ({ day, number: numberOf(day) }));
  }

  factsOf(row: BatchRow, title: string, tutors: BatchFacts["tutors"]): BatchFacts {
    const [marks, roll] = [row.marks ?? NO_MARKS, row.roll ?? NO_ROLL];
    const counts = noCounts();
    this.countMarks(row, marks, counts);
    this.countRoll(row, roll, counts);
    counts.slipping = row.slipping;
    const watched = runsDuring(row, this.watched) ? this.watchedDays : [];
    return {
      batchId: row.id,
      title,
      name: row.name,
      startDate: row.startDate,
      endDate: row.endDate,
      weekdays: row.weekdays,
      tutors,
      lastMarkedOn: row.lastMarkedOn,
      markedDays: watched.filter(({ number }) => marks.day.includes(number)).map(({ day }) => day),
      rollDays: watched.filter(({ number }) => rollSizeOn(roll, number) > 0).map(({ day }) => day),
      continuing: row.continuing,
      counts,
    };
  }

  weeksOf(rows: BatchRow[]): WeeklyMarks {
    const noWeeks = (): number[] => Array<number>(THRESHOLDS.trendWeeks).fill(0);
    const weeks = { present: noWeeks(), absent: noWeeks() };
    for (const { marks } of rows) {
      marks?.day.forEach((day, at) => {
        const week = Math.floor((day - this.firstMonday) / 7);
        if (week < 0 || week >= THRESHOLDS.trendWeeks) return;
        weeks.present[week]! += marks.present[at]!;
        weeks.absent[week]! += marks.absent[at]!;
      });
    }
    return weeks;
  }

  private countMarks(row: BatchRow, marks: DailyMarks, counts: EngagementCounts): void {
    const { latest, previous, recentLatest, recentPrevious } = this.spans;
    counts.latest = marksIn(marks, latest);
    counts.previous = marksIn(marks, previous);
    counts.recent = { latest: marksIn(marks, recentLatest), previous: marksIn(marks, recentPrevious) };
    const inPeriod = this.range ? counts.latest : row;
    counts.present = inPeriod.present;
    counts.absent = inPeriod.absent;
    counts.excused = this.range ? sumOf(marks.day, marks.excused, latest.first, latest.last) : row.excused;
  }

  /** The roll as it stood on the period's last day. */
  private countRoll(row: BatchRow, roll: DailyRoll, counts: EngagementCounts): void {
    const { range, today } = this;
    if (range && !runsDuring(row, range)) return;
    const last = range ? this.spans.latest.last : Infinity;
    counts.enrolled = upTo(roll, roll.joined, last);
    counts.girls = upTo(roll, roll.girls, last);
    counts.completed = upTo(roll, roll.completed, last);
    counts.dropped = upTo(roll, roll.dropped, last);
    const { enrolled, completed, dropped } = counts;
    if (row.endDate < today && (!range || isWithin(row.endDate, range)))
      counts.finished = { enrolled, completed, dropped };
  }
}

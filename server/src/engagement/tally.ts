// Sums a batch's day-by-day counts into the periods that a reply needs.
import {
  comparedRanges,
  DAY_MS,
  dayAt,
  runsDuring,
  stripRange,
  THRESHOLDS,
  trendMondays,
  type BatchFacts,
  type Day,
  type DayRange,
  type MarkCounts,
  type WeeklyMarks,
} from "@field/core";
import type { BatchRow } from "./counts";

const MARK_STRIDE = 4;
const ROLL_STRIDE = 5;

type Span = [first: number, last: number];
const numberOf = (day: Day): number => Date.parse(day) / DAY_MS;
const spanOf = ({ from, to }: DayRange): Span => [numberOf(from), numberOf(to)];

/** Thousands of batches share a few hundred dates, and formatting one is slow. */
const dates = new Map<number, Day>();
function dateOf(day: number): Day {
  if (!dates.has(day)) dates.set(day, dayAt(day * DAY_MS, 0));
  return dates.get(day)!;
}

const noMarks = (): MarkCounts => ({ present: 0, absent: 0, excused: 0 });
const holds = (span: Span, day: number): boolean => span[0] <= day && day <= span[1];

/** Counts one request's batches, for a period (null is all time) as it stands today. */
export class Tally {
  private readonly spans: Record<"latest" | "previous" | "strip", Span>;
  private readonly firstMonday: number;
  private readonly lastDay: number;

  constructor(
    private readonly range: DayRange | null,
    today: Day,
  ) {
    const { latest, previous } = comparedRanges(range, today);
    const strip = stripRange(today);
    this.spans = { latest: spanOf(latest), previous: spanOf(previous), strip: spanOf(strip) };
    this.firstMonday = numberOf(trendMondays(range, today)[0]!);
    this.lastDay = range ? numberOf(range.to) : Infinity;
  }

  /** Also adds the batch's marks to its center's `weeks`. */
  factsOf(row: BatchRow, weeks: WeeklyMarks, title: string, tutors: BatchFacts["tutors"]): BatchFacts {
    const marks = row.marks ?? [];
    const markedDays: Day[] = [];
    const [latest, previous] = [noMarks(), noMarks()];
    for (let at = 0; at < marks.length; at += MARK_STRIDE) {
      const day = marks[at]!;
      if (day >= this.spans.strip[0]) markedDays.push(dateOf(day));
      const side = holds(this.spans.latest, day) ? latest : holds(this.spans.previous, day) && previous;
      if (side) {
        side.present += marks[at + 1]!;
        side.absent += marks[at + 2]!;
        side.excused += marks[at + 3]!;
      }
      const week = Math.floor((day - this.firstMonday) / 7);
      if (week < 0 || week >= THRESHOLDS.trendWeeks) continue;
      weeks.present[week]! += marks[at + 1]!;
      weeks.absent[week]! += marks[at + 2]!;
    }
    const { present, absent, excused } = this.range ? latest : row;
    const { enrolled, girls, completed, dropped, continuing, first, last } = this.sumRoll(row);
    return {
      batchId: row.id,
      title,
      startDate: row.startDate,
      endDate: row.endDate,
      weekdays: row.weekdays,
      tutors,
      markedDays,
      lastMarkedOn: row.lastMarkedOn,
      firstJoinedOn: first === Infinity ? null : dateOf(first),
      lastLeftOn: first === Infinity || continuing > 0 ? null : dateOf(last),
      continuing,
      counts: {
        enrolled,
        girls,
        completed,
        dropped,
        present: present ?? 0,
        absent: absent ?? 0,
        excused: excused ?? 0,
        latest: { present: latest.present, absent: latest.absent },
        previous: { present: previous.present, absent: previous.absent },
      },
    };
  }

  /** The roll as it stood on the period's last day; `continuing`, `first` and `last` cover all of it. */
  private sumRoll(row: BatchRow) {
    const roll = row.roll ?? [];
    const upTo = !this.range || runsDuring(row, this.range) ? this.lastDay : -Infinity;
    const sum = {
      enrolled: 0,
      girls: 0,
      completed: 0,
      dropped: 0,
      continuing: 0,
      first: Infinity,
      last: -Infinity,
    };
    for (let at = 0; at < roll.length; at += ROLL_STRIDE) {
      const day = roll[at]!;
      sum.continuing += roll[at + 1]! - roll[at + 3]! - roll[at + 4]!;
      sum.first = Math.min(sum.first, day);
      sum.last = Math.max(sum.last, day);
      if (day > upTo) continue;
      sum.enrolled += roll[at + 1]!;
      sum.girls += roll[at + 2]!;
      sum.completed += roll[at + 3]!;
      sum.dropped += roll[at + 4]!;
    }
    return sum;
  }
}

import dayjs from "dayjs";
import { addDays, daysBetween, lastDays, mondayOf, type Day, type DayRange } from "../dates";
import { THRESHOLDS } from "./thresholds";

export const NAMED_PERIODS = [
  "all_time",
  "last_week",
  "last_30_days",
  "this_quarter",
  "last_quarter",
] as const;

/** A named period moves with the calendar; a range stays put. */
export type Period = (typeof NAMED_PERIODS)[number] | DayRange;

const addMonths = (day: Day, months: number): Day => dayjs.utc(day).add(months, "month").format("YYYY-MM-DD");
const startsMonth = (day: Day): boolean => day.endsWith("-01");

function quarterOf(day: Day): DayRange {
  const from = addMonths(`${day.slice(0, 7)}-01`, -(dayjs.utc(day).month() % 3));
  return { from, to: addDays(addMonths(from, 3), -1) };
}

/** As many days before; whole months go back by whole months, so a quarter meets the quarter before. */
function rangeBefore({ from, to }: DayRange): DayRange {
  const [dayBefore, dayAfter] = [addDays(from, -1), addDays(to, 1)];
  if (!startsMonth(from) || !startsMonth(dayAfter)) return lastDays(dayBefore, daysBetween(from, dayAfter));
  return { from: addMonths(from, dayjs.utc(from).diff(dayjs.utc(dayAfter), "month")), to: dayBefore };
}

/** Null is all time. */
export function rangeOfPeriod(period: Period, today: Day): DayRange | null {
  switch (period) {
    case "all_time":
      return null;
    case "last_week":
      return lastDays(addDays(mondayOf(today), -1), 7);
    case "last_30_days":
      return lastDays(today, 30);
    case "this_quarter":
      return quarterOf(today);
    case "last_quarter":
      return rangeBefore(quarterOf(today));
    default:
      return period;
  }
}

/** The dates behind the change in points. */
export function comparedRanges(range: DayRange | null, today: Day): { latest: DayRange; previous: DayRange } {
  const latest = range ?? lastDays(today, THRESHOLDS.comparedDays);
  const previous = range ? rangeBefore(range) : lastDays(addDays(latest.from, -1), THRESHOLDS.comparedDays);
  return { latest, previous };
}

/** The trend's weeks, oldest first. The last holds the period's end, or today if that is sooner. */
export function trendMondays(range: DayRange | null, today: Day): Day[] {
  const last = mondayOf(range && range.to < today ? range.to : today);
  const { trendWeeks } = THRESHOLDS;
  return Array.from({ length: trendWeeks }, (_, week) => addDays(last, 7 * (week + 1 - trendWeeks)));
}

export function runsDuring(batch: { startDate: Day; endDate: Day }, { from, to }: DayRange): boolean {
  return batch.startDate <= to && batch.endDate >= from;
}

export function stripRange(today: Day): DayRange {
  return lastDays(today, THRESHOLDS.stripDays);
}

/** Today, and as far back as a weekly batch's last two classes can lie. It holds the strip. */
export function watchedRange(today: Day): DayRange {
  return lastDays(today, 7 * THRESHOLDS.missingDays + 1);
}

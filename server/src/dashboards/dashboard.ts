import {
  attendancePct,
  lastDays,
  startOfStep,
  trendOver,
  type Dashboard,
  type Day,
  type DayRange,
  type MarkCounts,
  type Movement,
} from "@field/core";
import { loadViewer } from "../access/viewer";
import { todayOf, type Context } from "../context";
import { readList, readTogether } from "../db/json";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";
import { assessedDays, headCounts, marksByDay, movementByStep } from "./queries";
import { select, type Filters } from "./selection";

/** With no `from`, a young organisation's trend still covers this many days. */
const SHORTEST_OPEN_TREND = 28;

/** An open start goes back to the first record. The end is today, or the last record when that is later. */
function trendRange({ from, to }: Filters, recorded: Day[], today: Day): DayRange {
  const days = [...recorded, to && to < today ? to : today, from ?? []].flat().sort();
  const last = days.at(-1) ?? today;
  const [first = last] = [...days, lastDays(last, SHORTEST_OPEN_TREND).from].sort();
  return { from: from ?? first, to: last };
}

function pooled(days: MarkCounts[]): MarkCounts {
  const sum = (status: keyof MarkCounts): number => days.reduce((total, day) => total + day[status], 0);
  return { present: sum("present"), absent: sum("absent"), excused: sum("excused") };
}

export function dashboard(context: Context, userId: string, filters: Filters): Promise<Dashboard> {
  return snapshot(context.db, async (tx) => {
    const { reach } = await loadViewer(tx, userId);
    if (!reach.seesEngagement) throw new ApiError(403, "role_not_allowed");
    const selection = await select(tx, reach, filters);
    const { counts, marks, assessed } = await readTogether(tx, {
      counts: headCounts(selection),
      marks: marksByDay(selection),
      assessed: assessedDays(selection),
    });
    const recorded = [...marks.map(({ date }) => date), ...assessed.filter((day) => day !== null)];
    const { step, starts } = trendOver(trendRange(filters, recorded, todayOf(context)));
    const movements = assessed[0] ? await readList(tx, movementByStep(selection, step)) : [];

    const movedIn = (start: Day | null): Movement => {
      const { progressed = 0, regressed = 0 } = movements.find((row) => row.start === start) ?? {};
      return { progressed, regressed };
    };
    const days = marks.map((day) => ({ ...day, start: startOfStep(day.date, step) }));
    const total = pooled(marks);
    return {
      counts,
      attendance: { ...total, pct: attendancePct(total) },
      progression: movedIn(null),
      step,
      trend: starts.map((start) => ({
        start,
        ...pooled(days.filter((day) => day.start === start)),
        ...movedIn(start),
      })),
    };
  });
}

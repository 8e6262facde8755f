import {
  attendancePct,
  MARK_STATUSES,
  startOfStep,
  trendOver,
  trendRange,
  type Dashboard,
  type Day,
  type TrendPoint,
} from "@field/core";
import { todayOf, type Context } from "../context";
import { readList, readTogether } from "../db/json";
import { snapshot } from "../db/transactions";
import { resolveFilters, type DashboardFilter } from "./filters";
import { daysWithMovement, firstMovesByDay, headCounts, levelCounts, marksByDay } from "./queries";

const NO_MARKS = { present: 0, absent: 0, excused: 0 };
const NO_MOVEMENT = { progressed: 0, regressed: 0 };

export function dashboard(context: Context, userId: string, asked: DashboardFilter): Promise<Dashboard> {
  return snapshot(context.db, async (tx) => {
    const filters = await resolveFilters(tx, userId, asked);
    const { heads, marks, levels, movedOn } = await readTogether(tx, {
      heads: headCounts(filters),
      marks: marksByDay(filters),
      levels: levelCounts(filters),
      movedOn: daysWithMovement(filters),
    });
    const recorded = [...marks.map(({ date }) => date), ...movedOn];
    const { step, starts } = trendOver(trendRange(filters, recorded, todayOf(context)));
    const moves = movedOn.length > 0 ? await readList(tx, firstMovesByDay(filters, step)) : [];

    // A stray date is in the totals, and in no point.
    const points = new Map<Day, TrendPoint>(
      starts.map((start) => [start, { start, ...NO_MARKS, ...NO_MOVEMENT }]),
    );
    const attendance = { ...NO_MARKS };
    for (const day of marks) {
      const point = points.get(startOfStep(day.date, step));
      for (const status of MARK_STATUSES) {
        attendance[status] += day[status];
        if (point) point[status] += day[status];
      }
    }
    const progression = { ...NO_MOVEMENT };
    for (const { date, way, inPeriod, inPoint } of moves) {
      const point = points.get(startOfStep(date, step));
      progression[way] += inPeriod;
      if (point) point[way] += inPoint;
    }

    const { cohortIds, ...counts } = heads;
    return {
      from: filters.from,
      to: filters.to,
      counts: { ...counts, cohorts: cohortIds.length },
      cohortIds,
      attendance: { ...attendance, pct: attendancePct(attendance) },
      progression,
      levels,
      step,
      trend: [...points.values()],
    };
  });
}

import { addDays, mondayOf, type DayRange } from "@field/core";
import { sql, type SQL } from "drizzle-orm";
import { markDays, markWeeks } from "./schema";

/**
 * A query for `place_id, present, absent, excused`: each group's and batch's marks in a range (null is all time).
 * It reads whole weeks, and single days only at the range's edges. `places` is a condition on `place_id`.
 */
export function marksByPlace(range: DayRange | null, places: SQL): SQL {
  const rows = (table: typeof markDays | typeof markWeeks, when: SQL): SQL =>
    sql`select place_id, present, absent, excused from ${table} where ${places} and ${when}`;
  const parts = (): SQL[] => {
    if (!range) return [rows(markWeeks, sql`true`)];
    const firstMonday = mondayOf(addDays(range.from, 6));
    const afterLastWeek = mondayOf(addDays(range.to, 1));
    if (firstMonday >= afterLastWeek)
      return [rows(markDays, sql`date between ${range.from} and ${range.to}`)];
    return [
      rows(markDays, sql`date >= ${range.from} and date < ${firstMonday}`),
      rows(markWeeks, sql`monday >= ${firstMonday} and monday < ${afterLastWeek}`),
      rows(markDays, sql`date >= ${afterLastWeek} and date <= ${range.to}`),
    ];
  };
  return sql`select place_id, sum(present) as present, sum(absent) as absent, sum(excused) as excused
    from (${sql.join(parts(), sql` union all `)}) counts group by place_id`;
}

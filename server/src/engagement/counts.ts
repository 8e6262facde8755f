// The queries behind the engagement view. They return counts; `core` does the arithmetic.
import type { CenterFacts, Day, DayRange, Instant, Reach, StaffMember } from "@field/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { inReach, visibleTo } from "../access/visibility";
import type { Db } from "../db/database";
import { asList, readTogether } from "../db/json";
import {
  batchCounts,
  batches,
  centers,
  programs,
  scopes,
  skillClasses,
  staffSyncs,
  users,
} from "../db/schema";

export interface Choice {
  programId: string;
  classId: string | null;
  centerId: string | null;
  range: DayRange | null;
}

/** `marks` and `roll` are the flat lists of `batch_counts`. */
export type BatchRow = {
  batchId: string;
  centerId: string;
  classId: string;
  tutorIds: string[];
  startDate: Day;
  endDate: Day;
  weekdays: number[];
  lastMarkedOn: Day | null;
  present: number | null;
  absent: number | null;
  excused: number | null;
  marks: number[] | null;
  roll: number[] | null;
};

export type StaffRow = Pick<StaffMember, "id" | "name" | "role" | "status" | "scopes"> & {
  lastCleanSyncAt: Instant | null;
};

export interface Counts {
  hasProgram: boolean;
  classes: { id: string; title: string }[];
  centers: Omit<CenterFacts, "weeks">[];
  /** Of every program, unless a class is chosen. */
  batches: BatchRow[];
  staff: StaffRow[];
}

/** Run it in a snapshot. A batch's marks come day by day only if some may fall in one of `windows`. */
export async function readCounts(db: Db, reach: Reach, choice: Choice, windows: DayRange[]): Promise<Counts> {
  const { programId, classId, centerId } = choice;
  const isChosen = (
    center: typeof centers.id | typeof batches.centerId | typeof scopes.centerId,
  ): SQL | undefined => and(inReach(reach, "centerIds", center), centerId ? eq(center, centerId) : undefined);
  const isNeeded = windows.map(({ from, to }) => sql`last_marked_on >= ${from} and first_marked_on <= ${to}`);

  const around = await readTogether<Omit<Counts, "batches">>(db, {
    hasProgram: sql`exists (select from ${programs} where id = ${programId})`,
    classes: asList(sql`select id, title from ${skillClasses} where program_id = ${programId}`),
    centers: asList(sql`select id as "centerId", name, district, archived from ${centers}
      where ${isChosen(centers.id)} order by name, id`),
    staff: asList(sql`select id, name, role, status, last_clean_sync_at as "lastCleanSyncAt", scopes
      from (select user_id, json_agg(json_build_object('centerId', center_id)) as scopes
        from ${scopes} where center_id is not null and ${isChosen(scopes.centerId)} group by user_id) at_centers
      join ${users} on id = user_id left join ${staffSyncs} using (user_id)`),
  });
  // Plain rows, since thousands of them take twice as long as one JSON list.
  const { rows } =
    await db.execute<BatchRow>(sql`select id as "batchId", center_id as "centerId", class_id as "classId",
      to_json(tutor_ids) as "tutorIds", start_date::text as "startDate", end_date::text as "endDate",
      to_json(weekdays) as weekdays, last_marked_on::text as "lastMarkedOn", present, absent, excused, roll,
      case when ${sql.join(isNeeded, sql` or `)} then marks end as marks
    from ${batches} left join ${batchCounts} on batch_id = id
    where ${and(isChosen(batches.centerId), visibleTo(reach, "batches"), classId ? eq(batches.classId, classId) : undefined)}`);
  return { ...around, batches: rows };
}

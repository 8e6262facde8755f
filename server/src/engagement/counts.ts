// The query behind the engagement view. It returns counts; `core` does the arithmetic.
import type { Batch, CenterFacts, Day, Instant, StaffMember } from "@field/core";
import { sql, type SQL } from "drizzle-orm";
import { asList, prepareRead } from "../db/json";
import {
  absenceRuns,
  batchCounts,
  batches,
  centers,
  enrolments,
  scopes,
  staffSyncs,
  students,
  users,
  type DailyMarks,
  type DailyRoll,
} from "../db/schema";

export interface BatchRow extends Omit<Batch, "centerId" | "updatedAt"> {
  lastMarkedOn: Day | null;
  present: number;
  absent: number;
  excused: number;
  /** Null too when they all lie before `marksFrom`. */
  marks: DailyMarks | null;
  /** Null too when the batch ended before `rollsFrom`. */
  roll: DailyRoll | null;
  continuing: number;
  slipping: number;
}

export type StaffRow = Pick<StaffMember, "id" | "name" | "role"> & { lastCleanSyncAt: Instant | null };

export interface CenterRow extends Omit<CenterFacts, "weeks"> {
  /** Those of the chosen classes that can bear on the reply, whoever teaches them. */
  batches: BatchRow[];
  /** Those with a Scope here who have signed in and are not disabled. */
  staff: StaffRow[];
}

/** The placeholders of the queries here. */
export type CountsQuery = {
  /** Null for every center. */
  centerIds: string[] | null;
  classIds: string[];
  today: Day;
  firstHeldDay: Day;
};

export const given = (name: keyof CountsQuery | "marksFrom" | "rollsFrom"): SQL =>
  sql`${sql.placeholder(name)}::${sql.raw(name.endsWith("Ids") ? "uuid[]" : "date")}`;

/** Read center by center: in one join, PostgreSQL scans the whole country's rows to find a district's. */
export const CHOSEN_CENTERS = sql`(select id, name, district, archived from ${centers}
  where id in (select unnest(coalesce(${given("centerIds")}, array(select id from ${centers}))))
  order by name, id) center`;

/** A center's batches of the chosen classes, with their counts. */
export const BATCHES_OF_CENTER = sql`${batches} batch left join ${batchCounts} counts on batch_id = batch.id
  where center_id = center.id and class_id = any(${given("classIds")})`;

/** Whether a batch can have students who are slipping. */
export const IS_WATCHED = sql`end_date >= ${given("today")} and not center.archived`;

/** The ids of a watched batch's slipping students. The kept runs will not do once a day ahead has been marked. */
export const SLIPPING_IDS = sql`select student_id from (
    select student_id, counted_from from ${absenceRuns}
    where batch_id = batch.id and counts.last_marked_on <= ${given("today")}
    union all
    select student_id, counted_from from ${enrolments}, absent_from(batch.id, student_id, ${given("today")})
    where batch_id = batch.id and counts.last_marked_on > ${given("today")}
  ) run
  where counted_from >= ${given("firstHeldDay")}
    and (select ended_on is null and counted_from >= coalesce((breaks -> -1 ->> 'returnedOn')::date, counted_from)
      from ${enrolments} where batch_id = batch.id and student_id = run.student_id)
    and (select status <> 'deleted' from ${students} where id = run.student_id)`;

const NEEDS_MARKS = sql`last_marked_on >= ${given("marksFrom")}`;
const NEEDS_ROLL = sql`end_date >= ${given("rollsFrom")}`;

const BATCHES = asList(sql`select id, class_id as "classId", name, tutor_ids as "tutorIds",
    start_date as "startDate", end_date as "endDate", weekdays, last_marked_on as "lastMarkedOn",
    coalesce(present, 0) as present, coalesce(absent, 0) as absent, coalesce(excused, 0) as excused,
    coalesce(continuing, 0) as continuing,
    case when ${NEEDS_MARKS} then marks end as marks, case when ${NEEDS_ROLL} then roll end as roll,
    case when ${IS_WATCHED} then (select count(*) from (${SLIPPING_IDS}) ids) else 0 end as slipping
  from ${BATCHES_OF_CENTER} and (${NEEDS_MARKS} or ${NEEDS_ROLL} or continuing > 0)`);

const STAFF = asList(sql`select id, name, role,
    (select last_clean_sync_at from ${staffSyncs} where user_id = id) as "lastCleanSyncAt"
  from ${users} where status = 'active' and id in (select user_id from ${scopes} where center_id = center.id)`);

/** One statement, so that all is of one moment; a row a center, so that the first are parsed while the rest are written. */
export const readCenters = prepareRead<CenterRow>(
  "engagement_counts",
  sql`select id as "centerId", name, district, archived, ${STAFF} as staff, ${BATCHES} as batches from ${CHOSEN_CENTERS}`,
);

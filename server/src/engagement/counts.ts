// The query behind the engagement view. It returns counts; `core` does the arithmetic.
import type { CenterFacts, Day, Instant, StaffMember } from "@field/core";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { asList, prepareRead } from "../db/json";
import {
  batchCounts,
  batches,
  centers,
  centerVersions,
  programs,
  scopes,
  skillClasses,
  staffSyncs,
  users,
} from "../db/schema";

/** `marks` and `roll` are the flat lists of `batch_counts`. */
export interface BatchRow {
  id: string;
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
}

export type StaffRow = Pick<StaffMember, "id" | "name" | "role"> & { lastCleanSyncAt: Instant | null };

export interface CenterRow extends Omit<CenterFacts, "weeks"> {
  /** Null until the center has had a batch. */
  version: string | null;
  /** All of them, whatever their program, class or tutor. */
  batches: readonly BatchRow[];
  /** Those with a Scope here who have signed in and are not disabled. */
  staff: StaffRow[];
}

export interface ClassRow {
  id: string;
  title: string;
}

export interface Counts {
  /** Null when there is no such program. */
  classes: ClassRow[] | null;
  centers: CenterRow[];
}

const listOf = (name: string): SQL => sql`${sql.placeholder(name)}::uuid[]`;

// Center by center: in one join, PostgreSQL scans the whole country's rows to find a district's.
const VERSION = sql`(select version from ${centerVersions} where center_id = id)`;
const BATCHES = asList(sql`select id, class_id as "classId", tutor_ids as "tutorIds",
    start_date as "startDate", end_date as "endDate", weekdays, last_marked_on as "lastMarkedOn",
    present, absent, excused, roll, marks
  from ${batches} left join ${batchCounts} on batch_id = id where center_id = chosen.id`);
const STAFF = asList(sql`select id, name, role,
    (select last_clean_sync_at from ${staffSyncs} where user_id = id) as "lastCleanSyncAt"
  from ${users} where status = 'active' and id in (select user_id from ${scopes} where center_id = chosen.id)`);

const CLASSES = asList(sql`select id, title from ${skillClasses} where program_id = programs.id order by id`);

// A row for each center, so that the first are parsed while the database writes the rest.
const readRows = prepareRead<{ classes: ClassRow[] | null; center: CenterRow | null }>(
  "engagement_counts",
  sql`select ${CLASSES} as classes, null::json as center from ${programs} where id = ${sql.placeholder("programId")}
    union all
    select null, to_json(center) from (
      select id as "centerId", name, district, archived, version, ${STAFF} as staff,
        case when version in (select unnest(${listOf("heldVersions")})) then '[]' else ${BATCHES} end as batches
      from (select id, name, district, archived, ${VERSION} from ${centers}
        where id in (select unnest(coalesce(${listOf("centerIds")}, array(select id from ${centers}))))
        order by name, id) chosen) center`,
);

/**
 * One statement, so that all is of one moment. `centerIds` is null for every center. A center at one of
 * `heldVersions` comes with no batches.
 */
export async function selectCounts(
  db: Db,
  given: { programId: string; centerIds: string[] | null; heldVersions: string[] },
): Promise<Counts> {
  const rows = await readRows(db, given);
  return {
    classes: rows.find((row) => row.classes)?.classes ?? null,
    centers: rows.flatMap(({ center }) => center ?? []),
  };
}

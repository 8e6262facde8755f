// The one statement behind the engagement view. It returns counts; `core` does the arithmetic.
import {
  comparedRanges,
  stripRange,
  trendMondays,
  type BatchFacts,
  type CenterFacts,
  type Day,
  type DayRange,
  type Instant,
  type Reach,
  type StaffMember,
} from "@field/core";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { inReach, visibleTo } from "../access/visibility";
import type { Db } from "../db/database";
import { asList, readTogether } from "../db/json";
import { marksByPlace } from "../db/mark-counts";
import {
  batches,
  centers,
  enrolmentDays,
  markDays,
  markWeeks,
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

export type BatchRow = Omit<BatchFacts, "tutors"> & { centerId: string; tutorIds: string[] };
export type StaffRow = Pick<StaffMember, "id" | "name" | "role" | "status" | "scopes"> & {
  lastCleanSyncAt: Instant | null;
};
type WeekRow = { centerId: string; monday: Day; present: number; absent: number };

export interface Counts {
  centers: Omit<CenterFacts, "weeks">[];
  batches: BatchRow[];
  weeks: WeekRow[];
  staff: StaffRow[];
}

const HAS_MARKS = sql`present + absent + excused > 0`;

export function readCounts(db: Db, reach: Reach, choice: Choice, today: Day): Promise<Counts> {
  const { programId, classId, centerId, range } = choice;
  const chosen = sql`${batches} join ${skillClasses} on ${and(
    eq(skillClasses.id, batches.classId),
    eq(skillClasses.programId, programId),
    classId ? eq(batches.classId, classId) : undefined,
    centerId ? eq(batches.centerId, centerId) : undefined,
    visibleTo(reach, "batches"),
  )}`;
  // With nearly every batch chosen, reading all counts beats looking each batch up.
  const narrowed = (id: SQL): SQL =>
    reach.everything && !centerId ? sql`true` : sql`${id} = any(array(select batches.id from ${chosen}))`;
  const places = narrowed(sql`place_id`);
  const compared = comparedRanges(range, today);
  const strip = stripRange(today);
  const mondays = trendMondays(range, today);
  const asOfEnd = range ? sql`date <= ${range.to}` : sql`true`;
  const overlaps = range ? sql`start_date <= ${range.to} and end_date >= ${range.from}` : sql`true`;
  const enrolment = (name: string): SQL =>
    sql`coalesce(case when ${overlaps} then roll.${sql.raw(name)} end, 0)`;
  const side = (name: string): SQL =>
    sql.raw(
      `json_build_object('present', coalesce(${name}.present, 0), 'absent', coalesce(${name}.absent, 0))`,
    );

  return readTogether<Counts>(db, {
    centers: asList(sql`select id as "centerId", name, district, archived from ${centers}
      where ${and(inReach(reach, "centerIds", centers.id), centerId ? eq(centers.id, centerId) : undefined)}
      order by name, id`),
    batches:
      asList(sql`select batches.id as "batchId", center_id as "centerId", title, tutor_ids as "tutorIds",
        start_date as "startDate", end_date as "endDate", weekdays,
        json_build_object('enrolled', ${enrolment("enrolled")}, 'girls', ${enrolment("girls")},
          'completed', ${enrolment("completed")}, 'dropped', ${enrolment("dropped")},
          'present', coalesce(marks.present, 0), 'absent', coalesce(marks.absent, 0),
          'excused', coalesce(marks.excused, 0), 'latest', ${side("latest")}, 'previous', ${side("previous")}) as counts,
        coalesce(roll.continuing, 0) as continuing, roll.first_day as "firstJoinedOn",
        case when roll.continuing = 0 then roll.last_day end as "lastLeftOn",
        coalesce(recent.days, '{}') as "markedDays",
        (select max(date) from ${markDays} where place_id = batches.id and ${HAS_MARKS}) as "lastMarkedOn"
      from ${chosen}
      left join (select batch_id, min(date) as first_day, max(date) as last_day,
          sum(enrolled - completed - dropped) as continuing,
          sum(enrolled) filter (where ${asOfEnd}) as enrolled, sum(girls) filter (where ${asOfEnd}) as girls,
          sum(completed) filter (where ${asOfEnd}) as completed, sum(dropped) filter (where ${asOfEnd}) as dropped
        from ${enrolmentDays} where ${narrowed(sql`batch_id`)} group by batch_id) roll on roll.batch_id = batches.id
      left join (${marksByPlace(range, places)}) marks on marks.place_id = batches.id
      left join (${marksByPlace(compared.latest, places)}) latest on latest.place_id = batches.id
      left join (${marksByPlace(compared.previous, places)}) previous on previous.place_id = batches.id
      left join (select place_id, array_agg(date) as days from ${markDays}
        where ${places} and date between ${strip.from} and ${strip.to} and ${HAS_MARKS} group by place_id) recent
        on recent.place_id = batches.id
      order by start_date desc, batches.id`),
    weeks: asList(sql`select center_id as "centerId", monday, sum(present) as present, sum(absent) as absent
      from ${chosen} join ${markWeeks} on place_id = batches.id
      where monday between ${mondays[0]} and ${mondays.at(-1)} group by center_id, monday`),
    staff: asList(sql`select id, name, role, status, last_clean_sync_at as "lastCleanSyncAt",
        ${asList(sql`select center_id as "centerId" from ${scopes} where user_id = users.id`)} as scopes
      from ${users} left join ${staffSyncs} on user_id = users.id
      where id in (select unnest(tutor_ids) from ${chosen})`),
  });
}

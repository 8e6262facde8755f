import { firstHeldDay, type Day, type PullReply, type TableName } from "@field/core";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Viewer } from "../access/viewer";
import { inReach, isSeenStudent } from "../access/visibility";
import type { Db } from "../db/database";
import { readList, readTogether } from "../db/json";
import { assessments, departures, followUps, merges, removedRows, sessionLogs, students } from "../db/schema";

const idList = (query: SQL): SQL<string[]> => sql`to_json(array(${query}))`;

/** What a phone that was up to date must now delete. `isNew` tests a stamp. */
export async function readRemovals(
  tx: Db,
  { user, reach }: Viewer,
  isNew: (stamp: SQLWrapper) => SQL,
  { compact, today }: { compact: boolean; today: Day },
): Promise<PullReply["removed"]> {
  const removed = (table: TableName, where: SQL): SQL =>
    sql`select ${compact && table === "attendance" ? sql`key` : sql`id`} from ${removedRows}
      where "table" = ${table} and ${isNew(removedRows.stamp)} and ${where}`;
  const wasTutor = user.role === "tutor" ? sql`("row"->'tutorIds')::jsonb ? ${user.id}` : sql`true`;
  const batches = removed(
    "batches",
    sql`${inReach(reach, "centerIds", removedRows.placeId)} and ${wasTutor}`,
  );

  const ofFieldStaff = (): Partial<Record<TableName, SQL>> => {
    const places = (...ids: string[]): SQL =>
      sql`(${sql.param([...ids, ...reach.groupIds, ...reach.batchIds])}::uuid[] || array(${batches}))`;
    const atPlace = sql`place_id = any${places()}`;
    const gone = sql`select distinct ${departures.studentId} from ${departures}
      where place_id = any${places(reach.userId, ...reach.schoolIds)} and ${isNew(departures.stamp)}
      and not ${isSeenStudent(reach, departures.studentId)}`;
    // A merged record's assessments now belong to the one that remains.
    const owners = sql`array(with gone as (${gone}) select * from gone union select into_id from ${merges}
      where id in (select * from gone) and not ${isSeenStudent(reach, merges.intoId)})`;
    const takenBack = removed(
      "assessments",
      sql`(${isSeenStudent(reach, removedRows.studentId)} or student_id = any(${owners}))`,
    );
    // Moved to a day that phones no longer hold.
    const redated = (table: typeof followUps | typeof sessionLogs, place: SQLWrapper): SQL =>
      sql`select id from ${table} where ${place} = any${places()} and date < ${firstHeldDay(today)} and ${isNew(table.stamp)}`;
    return {
      students: gone,
      ...(reach.seesAssessments && {
        assessments: sql`select id from ${assessments} where student_id = any(${owners}) union ${takenBack}`,
      }),
      enrolments: removed("enrolments", atPlace),
      followUps: sql`${removed("followUps", atPlace)} union ${redated(followUps, followUps.batchId)}`,
      sessionLogs: sql`${removed("sessionLogs", atPlace)} union ${redated(sessionLogs, sessionLogs.placeId)}`,
      attendance: removed("attendance", atPlace),
    };
  };
  const queries = Object.entries({ batches, ...(!reach.everything && ofFieldStaff()) });
  const lists: Record<string, string[]> = await readTogether(
    tx,
    Object.fromEntries(queries.map(([table, query]) => [table, idList(query)])),
  );
  return Object.fromEntries(Object.entries(lists).filter(([, ids]) => ids.length > 0));
}

/** Ids alone, so they are not filtered by reach. A phone may know a child by a record that was merged away. */
export function readErased(tx: Db, afterStamp: number): Promise<string[]> {
  return readList(
    tx,
    idList(sql`with erased as (select id from ${students} where status = 'deleted' and stamp > ${afterStamp})
      select id from erased union all select id from ${merges} where into_id in (select id from erased)`),
  );
}

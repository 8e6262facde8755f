import type { PullReply, Reach } from "@field/core";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { isSeenStudent } from "../access/visibility";
import type { Db } from "../db/database";
import { isAmong, readList, readTogether } from "../db/json";
import { assessments, departures, enrolments, students } from "../db/schema";

const idList = (query: SQL): SQL<string[]> => sql`to_json(array(${query}))`;

/** What a phone that was up to date must now delete. `isNew` tests a stamp. */
export async function readRemovals(
  tx: Db,
  reach: Reach,
  isNew: (stamp: SQLWrapper) => SQL,
): Promise<PullReply["removed"]> {
  const places = [reach.userId, ...reach.schoolIds, ...reach.groupIds, ...reach.batchIds];
  const gone = sql`select distinct ${departures.studentId} from ${departures}
    where ${isAmong(departures.placeId, places)} and ${isNew(departures.stamp)}
    and not ${isSeenStudent(reach, departures.studentId)}`;
  const removed = await readTogether(tx, {
    students: idList(gone),
    assessments: idList(sql`select ${assessments.id} from ${assessments}
      where ${reach.seesAssessments} and ${assessments.studentId} = any(array(${gone}))`),
    enrolments: idList(sql`select ${enrolments.id} from ${enrolments}
      where ${enrolments.deleted} and ${isAmong(enrolments.batchId, reach.batchIds)} and ${isNew(enrolments.stamp)}`),
  });
  return Object.fromEntries(Object.entries(removed).filter(([, ids]) => ids.length > 0));
}

/** Ids alone, so they are not filtered by reach. */
export function readErased(tx: Db, afterStamp: number): Promise<string[]> {
  return readList(
    tx,
    idList(
      sql`select ${students.id} from ${students} where status = 'deleted' and ${students.stamp} > ${afterStamp}`,
    ),
  );
}

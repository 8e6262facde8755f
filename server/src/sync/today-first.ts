// A whole download sends what today's rolls need first, so that a class need not wait for the rest.
import type { Reach, TableName } from "@field/core";
import { and, eq, isNull, not, sql, type SQL } from "drizzle-orm";
import { asFilter, isAmong } from "../db/json";
import {
  attendance,
  batches,
  centers,
  enrolments,
  groupMembers,
  groups,
  schools,
  students,
} from "../db/schema";
import type { PagePosition, Selection } from "./pages";

/** Only rows unchanged since `cursor` count, so none can join the first part late and be missed by both. */
function neededToday(reach: Reach, { today, cursor }: PagePosition): Selection {
  const all = sql`true`;
  const running = sql`array(select id from ${batches} where ${isAmong(batches.id, reach.batchIds)}
    and stamp <= ${cursor} and start_date <= ${today} and end_date >= ${today})`;
  const [isMember, isEnrolled] = [isNull(groupMembers.leftAt), sql`${enrolments.batchId} = any(${running})`];
  return {
    programs: all,
    levels: all,
    activities: all,
    skillClasses: all,
    groups: all,
    batches: all,
    schools: sql`${schools.id} in (select school_id from ${groups} where ${isAmong(groups.id, reach.groupIds)} and stamp <= ${cursor})`,
    centers: isAmong(centers.id, reach.centerIds),
    groupMembers: isMember,
    enrolments: isEnrolled,
    students: asFilter(sql`${students.id} in (
      select student_id from ${groupMembers} where ${isMember} and ${isAmong(groupMembers.groupId, reach.groupIds)} and stamp <= ${cursor}
      union all select student_id from ${enrolments} where ${isEnrolled} and stamp <= ${cursor})`),
    attendance: eq(attendance.date, today),
  };
}

export function todayFirst(selection: Selection, reach: Reach, position: PagePosition): Selection[] {
  const needed = neededToday(reach, position);
  const [first, rest]: [Selection, Selection] = [{}, {}];
  for (const [table, wanted] of Object.entries(selection) as [TableName, SQL][]) {
    const now = needed[table];
    first[table] = now && and(wanted, now);
    rest[table] = now ? and(wanted, not(sql`(${now})`)) : wanted;
  }
  return [first, rest];
}

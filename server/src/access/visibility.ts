// The one filter behind pull, slices, push results, photos and dashboards. It reads a Reach, never a role.
import type { Reach, TableName } from "@field/core";
import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { asFilter, isAmong } from "../db/json";
import * as tables from "../db/schema";

const {
  assessments,
  attendance,
  batches,
  deletionRequests,
  enrolments,
  followUps,
  groupMembers,
  groups,
  removedRows,
  sessionLogs,
  students,
} = tables;
const ALL = sql`true`;
const NONE = sql`false`;

export interface Sight extends Reach {
  /** In a search, center staff also find any child who is or was in a batch at their center. */
  searchesCenters?: true;
  /** The query wants no students outside these. */
  studentRange?: { firstId?: string | null; lastId?: string | null };
  /** The query picks its rows by something else, and the reach only filters them. */
  narrowed?: boolean;
}

/** A union, since an OR would scan every student. Sorted, so that a page can stop early. */
function idsOfSeenStudents(reach: Sight): SQL {
  const sources = [
    sql`select id from ${students} where ${isAmong(sql`school_id`, reach.schoolIds)}`,
    sql`select student_id from ${groupMembers} where left_at is null and ${isAmong(sql`group_id`, reach.groupIds)}`,
    sql`select student_id from ${enrolments} where ${isAmong(sql`batch_id`, reach.batchIds)}`,
  ];
  if (reach.registersAnywhere) {
    sources.push(sql`select id from ${students} registered where created_by = ${reach.userId} and not creator_left
      and not exists (select from ${enrolments} where student_id = registered.id)`);
  }
  if (reach.searchesCenters) {
    const batchIds = sql`array(select id from ${batches} where ${isAmong(sql`center_id`, reach.centerIds)})`;
    sources.push(
      sql`select student_id from ${enrolments} where batch_id = any(${batchIds})`,
      sql`select student_id from ${removedRows} where "table" = 'enrolments' and place_id = any(${batchIds})`,
    );
  }
  const { firstId, lastId } = reach.studentRange ?? {};
  return sql`select distinct id from (${sql.join(sources, sql` union all `)}) seen
    where ${firstId ? sql`id >= ${firstId}` : ALL} and ${lastId ? sql`id <= ${lastId}` : ALL} order by id`;
}

export function isSeenStudent(reach: Sight, studentId: SQLWrapper): SQL {
  if (reach.everything) return ALL;
  const isSeen = sql`${studentId} in (${idsOfSeenStudents(reach)})`;
  return reach.narrowed ? asFilter(isSeen) : isSeen;
}

/** For a column of ids: `inReach(reach, "centerIds", centers.id)`. */
export function inReach(
  reach: Reach,
  list: "schoolIds" | "centerIds" | "groupIds" | "batchIds",
  id: SQLWrapper,
): SQL {
  return reach.everything ? ALL : isAmong(id, reach[list]);
}

function isReachedPlace(reach: Reach, placeId: SQLWrapper): SQL {
  return reach.everything ? ALL : isAmong(placeId, [...reach.groupIds, ...reach.batchIds]);
}

/** The rows of a table that a user may see. */
export function visibleTo(reach: Sight, table: TableName): SQL {
  switch (table) {
    case "programs":
    case "levels":
    case "activities":
    case "schools":
    case "centers":
    case "cohorts":
    case "skillClasses":
    case "users":
      return ALL;
    case "groups":
      return inReach(reach, "groupIds", groups.id);
    case "batches":
      return inReach(reach, "batchIds", batches.id);
    case "students":
      return isSeenStudent(reach, students.id);
    case "assessments":
      return reach.seesAssessments
        ? isSeenStudent({ ...reach, searchesCenters: undefined }, assessments.studentId)
        : NONE;
    case "groupMembers":
      return inReach(reach, "groupIds", groupMembers.groupId);
    case "enrolments":
      return inReach(reach, "batchIds", enrolments.batchId);
    case "followUps":
      return inReach(reach, "batchIds", followUps.batchId);
    case "attendance":
      return isReachedPlace(reach, attendance.placeId);
    case "sessionLogs":
      return isReachedPlace(reach, sessionLogs.placeId);
    case "deletionRequests":
      return reach.administers ? ALL : eq(deletionRequests.requesterId, reach.userId);
  }
}

/** Fields of visible rows that this user does not get. */
export function hiddenFields(reach: Reach, table: TableName): string[] {
  if (table === "students") return reach.seesGuardianPhones ? [] : ["guardianPhone"];
  if (table !== "users" || reach.administers) return [];
  return ["email", "authId", "language", "createdAt", ...(reach.seesStaffPhones ? [] : ["phone"])];
}

import { foldName, LIMITS, toInstant, type PullReply, type Reach, type SliceQuery } from "@field/core";
import { and, eq, gte, lte, sql, type SQL } from "drizzle-orm";
import { loadViewer } from "../access/viewer";
import { visibleTo } from "../access/visibility";
import type { Context } from "../context";
import type { Db } from "../db/database";
import {
  assessments,
  attendance,
  enrolments,
  groupMembers,
  groups,
  sessionLogs,
  students,
} from "../db/schema";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";
import { firstPosition, positionOf, readPage, type Selection } from "./pages";
import { replyHeader } from "./pull";

/** `ids` is a query for student ids. */
function ofStudents(ids: SQL): Selection {
  return {
    students: sql`${students.id} in (${ids})`,
    assessments: sql`${assessments.studentId} in (${ids})`,
  };
}

function withTheirPlaces(ids: SQL): Selection {
  return {
    ...ofStudents(ids),
    groupMembers: sql`${groupMembers.studentId} in (${ids})`,
    enrolments: sql`${enrolments.studentId} in (${ids})`,
  };
}

/** `places` is an SQL array of group and batch ids. */
function heldAt(places: SQL, { from, to, studentId }: SliceQuery): Selection {
  const where = ({ placeId, date }: typeof attendance | typeof sessionLogs): SQL | undefined =>
    and(sql`${placeId} = any(${places})`, from ? gte(date, from) : undefined, to ? lte(date, to) : undefined);
  if (studentId) return { attendance: and(where(attendance), eq(attendance.studentId, studentId)) };
  return { attendance: where(attendance), sessionLogs: where(sessionLogs) };
}

/** The ids of the closest matches: an ID, then names that start with the text, then the rest. */
function matching(reach: Reach, q: string): SQL {
  const wanted = foldName(q);
  const at = sql`strpos(search_name, ${wanted})`;
  const byId = /^[0-9a-f]{1,8}$/.test(wanted)
    ? sql`id between ${wanted.padEnd(32, "0")} and ${wanted.padEnd(32, "f")}`
    : sql`false`;
  return sql`select id from ${students} where (${at} > 0 or ${byId}) and ${visibleTo(reach, "students")}
    order by ${at}, search_name, id limit ${LIMITS.searchResults}`;
}

function selectionOf(reach: Reach, query: SliceQuery): Selection {
  const { schoolId, groupId, batchId, studentId, q = "" } = query;
  if (schoolId) {
    const groupIds = sql`array(select id from ${groups} where school_id = ${schoolId})`;
    return {
      ...ofStudents(sql`select id from ${students} where school_id = ${schoolId}`),
      groupMembers: sql`${groupMembers.groupId} = any(${groupIds})`,
      ...heldAt(groupIds, query),
    };
  }
  if (groupId) {
    return {
      ...ofStudents(sql`select student_id from ${groupMembers} where group_id = ${groupId}`),
      groupMembers: eq(groupMembers.groupId, groupId),
      ...heldAt(sql`array[${groupId}::uuid]`, query),
    };
  }
  if (batchId) {
    return {
      ...ofStudents(sql`select student_id from ${enrolments} where batch_id = ${batchId} and not deleted`),
      enrolments: eq(enrolments.batchId, batchId),
      ...heldAt(sql`array[${batchId}::uuid]`, query),
    };
  }
  if (studentId) {
    const places = sql`array(select group_id from ${groupMembers} where student_id = ${studentId}
      union select batch_id from ${enrolments} where student_id = ${studentId})`;
    return { ...withTheirPlaces(sql`${studentId}`), ...heldAt(places, query) };
  }
  return withTheirPlaces(matching(reach, q));
}

async function isInReach(
  tx: Db,
  reach: Reach,
  { schoolId, groupId, batchId, studentId }: SliceQuery,
): Promise<boolean> {
  if (reach.everything) return true;
  if (schoolId) return reach.schoolIds.includes(schoolId);
  if (groupId) return reach.groupIds.includes(groupId);
  if (batchId) return reach.batchIds.includes(batchId);
  if (!studentId) return true;
  return (await tx.$count(students, and(eq(students.id, studentId), visibleTo(reach, "students")))) > 0;
}

export function slice(context: Context, userId: string, query: SliceQuery): Promise<PullReply> {
  const resumed = query.page ? positionOf(query.page) : null;
  const tables = query.tables?.split(",");
  return snapshot(context.db, async (tx) => {
    const viewer = await loadViewer(tx, userId);
    if (!(await isInReach(tx, viewer.reach, query))) throw new ApiError(403, "out_of_reach");
    const selection = Object.fromEntries(
      Object.entries(selectionOf(viewer.reach, query)).filter(([table]) => tables?.includes(table) ?? true),
    );
    const start = resumed ?? firstPosition(viewer.clock, false);
    const page = await readPage(tx, viewer.reach, selection, start, query.compact ?? false);
    return {
      ...replyHeader(context, viewer),
      reset: false,
      ...page,
      removed: {},
      cursor: toInstant(start.cursor),
    };
  });
}

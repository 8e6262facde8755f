import { toInstant, type PageQuery, type PullReply, type Reach, type SliceQuery } from "@field/core";
import { and, eq, gte, lte, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { loadViewer } from "../access/viewer";
import { visibleTo, type Sight } from "../access/visibility";
import type { Context } from "../context";
import type { Db } from "../db/database";
import {
  assessments,
  attendance,
  enrolments,
  followUps,
  groupMembers,
  groups,
  sessionLogs,
  students,
} from "../db/schema";
import { snapshot } from "../db/transactions";
import { ApiError } from "../http/api";
import { formOf } from "./page-budget";
import { positionOf, readPage, type Selection } from "./pages";
import { firstPosition, replyHeader } from "./pull";
import { matching } from "./search";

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
function historyAt(places: SQL, { from, to, studentId }: SliceQuery): Selection {
  const where = (placeId: PgColumn, date: PgColumn, student?: PgColumn): SQL | undefined =>
    and(
      sql`${placeId} = any(${places})`,
      from ? gte(date, from) : undefined,
      to ? lte(date, to) : undefined,
      student && studentId ? eq(student, studentId) : undefined,
    );
  return {
    attendance: where(attendance.placeId, attendance.date, attendance.studentId),
    followUps: where(followUps.batchId, followUps.date, followUps.studentId),
    ...(!studentId && { sessionLogs: where(sessionLogs.placeId, sessionLogs.date) }),
  };
}

function selectionOf(reach: Sight, query: SliceQuery): Selection {
  const { schoolId, groupId, batchId, studentId, q = "" } = query;
  if (schoolId) {
    const groupIds = sql`array(select id from ${groups} where school_id = ${schoolId})`;
    return {
      ...ofStudents(sql`select id from ${students} where school_id = ${schoolId}`),
      groupMembers: sql`${groupMembers.groupId} = any(${groupIds})`,
      ...historyAt(groupIds, query),
    };
  }
  if (groupId) {
    return {
      ...ofStudents(sql`select student_id from ${groupMembers} where group_id = ${groupId}`),
      groupMembers: eq(groupMembers.groupId, groupId),
      ...historyAt(sql`array[${groupId}::uuid]`, query),
    };
  }
  if (batchId) {
    return {
      ...ofStudents(sql`select student_id from ${enrolments} where batch_id = ${batchId}`),
      enrolments: eq(enrolments.batchId, batchId),
      ...historyAt(sql`array[${batchId}::uuid]`, query),
    };
  }
  if (studentId) {
    const places = sql`array(select group_id from ${groupMembers} where student_id = ${studentId}
      union select batch_id from ${enrolments} where student_id = ${studentId})`;
    return { ...withTheirPlaces(sql`${studentId}`), ...historyAt(places, query) };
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

export function slice(context: Context, userId: string, query: SliceQuery & PageQuery): Promise<PullReply> {
  const resumed = query.page ? positionOf(query.page) : null;
  const tables = query.tables?.split(",");
  return snapshot(context.db, async (tx) => {
    const viewer = await loadViewer(tx, userId);
    if (!(await isInReach(tx, viewer.reach, query))) throw new ApiError(403, "out_of_reach");
    const sight: Sight = query.q ? { ...viewer.reach, searchesCenters: true } : viewer.reach;
    const selection = Object.fromEntries(
      Object.entries(selectionOf(sight, query)).filter(([table]) => tables?.includes(table) ?? true),
    );
    const start = resumed ?? firstPosition(context, viewer, false);
    const page = await readPage(tx, { ...sight, narrowed: true }, [selection], start, formOf(query));
    return {
      ...replyHeader(context, viewer),
      reset: false,
      ...page,
      removed: {},
      cursor: toInstant(start.cursor),
    };
  });
}

// What a spreadsheet holds of a stored child. An export writes it, and an import compares with it.
import {
  hasEnded,
  type Assessment,
  type Enrolment,
  type GroupMember,
  type Reach,
  type Student,
} from "@field/core";
import { and, eq, sql } from "drizzle-orm";
import { visibleTo } from "../access/visibility";
import type { Db } from "../db/database";
import { asList, isAmong, readTogether } from "../db/json";
import { assessments, enrolments, groupMembers, removedRows, students } from "../db/schema";
import { rowsWhere } from "../db/synced";

export interface KnownChild {
  student: Student;
  baselines: Assessment[];
  memberships: GroupMember[];
  enrolments: Enrolment[];
  /** When an assessment of theirs was last taken back, in epoch milliseconds. */
  unassessedAt: number;
}

/** `ids` are of students whom the user sees. */
export async function loadChildren(db: Db, reach: Reach, ids: string[]): Promise<Map<string, KnownChild>> {
  if (ids.length === 0) return new Map();
  const found = await readTogether(db, {
    students: rowsWhere("students", isAmong(students.id, ids)),
    baselines: rowsWhere(
      "assessments",
      and(isAmong(assessments.studentId, ids), eq(assessments.type, "baseline")),
    ),
    memberships: rowsWhere(
      "groupMembers",
      and(isAmong(groupMembers.studentId, ids), visibleTo(reach, "groupMembers")),
    ),
    enrolments: rowsWhere(
      "enrolments",
      and(isAmong(enrolments.studentId, ids), visibleTo(reach, "enrolments")),
    ),
    removed: asList<{ studentId: string; stamp: number }>(
      sql`select student_id as "studentId", max(stamp) as stamp from ${removedRows}
        where ${isAmong(removedRows.studentId, ids)} and ${removedRows.table} = 'assessments' group by student_id`,
    ),
  });
  const children = new Map<string, KnownChild>(
    found.students.map((student) => [
      student.id,
      { student, baselines: [], memberships: [], enrolments: [], unassessedAt: 0 },
    ]),
  );
  for (const row of found.baselines) children.get(row.studentId)?.baselines.push(row);
  for (const row of found.memberships) children.get(row.studentId)?.memberships.push(row);
  for (const row of found.enrolments) children.get(row.studentId)?.enrolments.push(row);
  for (const { studentId, stamp } of found.removed)
    Object.assign(children.get(studentId) ?? {}, { unassessedAt: stamp });
  return children;
}

export const currentGroupIds = (child?: KnownChild): string[] =>
  child?.memberships.flatMap(({ groupId, leftAt }) => (leftAt ? [] : groupId)) ?? [];

export const currentBatchIds = (child: KnownChild): string[] =>
  child.enrolments.flatMap(({ batchId, completion }) => (hasEnded(completion) ? [] : batchId));

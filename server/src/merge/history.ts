// Gives one record of a child the history of another.
import { keyOf, type Completion, type Instant } from "@field/core";
import { randomUUID } from "node:crypto";
import { putMembership } from "../sync/push/effects";
import type { Stored, WorkingSet } from "../sync/push/working-set";

/** Rows that keep their ids, and only change their student. */
export const REPOINTED = ["assessments", "followUps", "deletionRequests"] as const;

/** A duplicate is often dropped only to get it off the roll, so that counts least. */
const WEAKEST_FIRST: Completion[] = ["dropped", "enrolled", "in_progress", "completed"];

function ofTwoEnrolments(a: Stored["enrolments"], b: Stored["enrolments"]): Stored["enrolments"] {
  const lead = WEAKEST_FIRST.indexOf(a.completion) - WEAKEST_FIRST.indexOf(b.completion);
  const winner = lead > 0 || (lead === 0 && (a.endedOn ?? "") > (b.endedOn ?? "")) ? a : b;
  return { ...winner, enrolledOn: a.enrolledOn < b.enrolledOn ? a.enrolledOn : b.enrolledOn };
}

const ofTwoMarks = (a: Stored["attendance"], b: Stored["attendance"]): Stored["attendance"] =>
  a.updatedAt > b.updatedAt ? a : b;

export function moveHistory(set: WorkingSet, id: string, studentId: string, by: string, now: Instant): void {
  /** These have the student in their key, so phones must hear that the old row is gone. */
  function rekey<Table extends "enrolments" | "attendance">(
    table: Table,
    ofTwo: (a: Stored[Table], b: Stored[Table]) => Stored[Table],
  ): void {
    for (const row of set.of(table, id)) {
      const twin = set.get(table, keyOf(table, { ...row, studentId }));
      const alone = !twin || (Boolean(twin.deleted) && !row.deleted);
      const kept = alone ? row : row.deleted ? twin : ofTwo(row, twin);
      if (kept !== twin) set.put(table, { ...kept, studentId, id: twin?.id ?? randomUUID() });
      set.put(table, { ...row, deleted: { by, movedByMerge: alone || kept === row } });
    }
  }
  rekey("enrolments", ofTwoEnrolments);
  rekey("attendance", ofTwoMarks);
  for (const row of set.of("groupMembers", id)) putMembership(set, { ...row, studentId }, now);
  for (const table of REPOINTED) for (const row of set.of(table, id)) set.put(table, { ...row, studentId });
}

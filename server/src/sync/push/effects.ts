// What an accepted row does to others.
import { laterDay, keyOf, type Day, type GroupMember, type Instant, type Subject } from "@field/core";
import { beats, withEdit } from "./field-times";
import type { Stored, WorkingSet } from "./working-set";

/** One active group per student and subject: of two moves the later wins, and the other is closed. */
export function putMembership(set: WorkingSet, row: Stored["groupMembers"], latest: Instant): void {
  const subjectOf = ({ groupId }: GroupMember): Subject => set.require("groups", groupId).subject;
  const rival = set
    .of("groupMembers", row.studentId)
    .find((other) => other.id !== row.id && !other.leftAt && subjectOf(other) === subjectOf(row));
  set.put("groupMembers", row);
  if (row.leftAt || !rival) return;
  const [winner, loser] = beats(rival.updatedAt, row.updatedAt, latest) ? [rival, row] : [row, rival];
  set.put("groupMembers", { ...loser, leftAt: laterDay(winner.joinedAt, loser.joinedAt) });
}

export function leaveGroupsAt(
  set: WorkingSet,
  studentId: string,
  schoolId: string,
  on: Day,
  at: Instant,
): void {
  for (const row of set.of("groupMembers", studentId)) {
    if (row.leftAt || set.require("groups", row.groupId).schoolId !== schoolId) continue;
    set.put("groupMembers", withEdit("groupMembers", row, { leftAt: laterDay(on, row.joinedAt) }, at));
  }
}

/** Those who began with a batch move with its start, though never past the day on which they first left. */
export function moveFirstEnrolments(set: WorkingSet, batchId: string, from: Day, to: Day, at: Instant): void {
  for (const row of set.of("enrolments", batchId)) {
    const left = row.breaks[0]?.droppedOn ?? row.endedOn;
    const beganAt = (start: Day): Day => (left && left < start ? left : start);
    if (row.enrolledOn === beganAt(from))
      set.put("enrolments", withEdit("enrolments", row, { enrolledOn: beganAt(to) }, at));
  }
}

/** No two levels of a ladder share an order, or the step between them would be no progress. */
export function makeRoomFor(set: WorkingSet, level: Stored["levels"], at: Instant): void {
  const taken = set
    .all("levels")
    .find(
      ({ id, programId, subject, order }) =>
        id !== level.id &&
        programId === level.programId &&
        subject === level.subject &&
        order === level.order,
    );
  if (!taken) return;
  const raised = withEdit("levels", taken, { order: taken.order + 1 }, at);
  set.put("levels", raised);
  makeRoomFor(set, raised, at);
}

/** A roll taken offline shows that its batch and enrolment were no mistake, unless the marks were removed too. */
export function bringBackFor(set: WorkingSet, mark: Stored["attendance"]): void {
  if (!mark.batchId) return;
  const enrolment = set.require("enrolments", keyOf("enrolments", mark));
  if (enrolment.deleted?.withMarks) return;
  const batch = set.require("batches", mark.batchId);
  if (batch.deleted) set.put("batches", { ...batch, deleted: undefined });
  if (enrolment.deleted) set.put("enrolments", { ...enrolment, deleted: undefined });
}

// Which group a step belongs to, so that progress stays with the group that taught the child.
import { isWithin, type DayRange } from "../dates";
import type { Assessment, GroupMember, Student } from "../rows";
import { laterDay } from "../rules";
import { compareText } from "../text";
import { studentsWhoWent, type Step } from "./progression";

const NEVER = "9999-12-31";

/**
 * Of one student's memberships in the subject, the one in which they were assessed. A child is moved because of
 * a test, so the day of a move is the old group's, unless they were in it only by a mistake already put right.
 */
function membershipAt(assessment: Assessment, memberships: readonly GroupMember[]): GroupMember | undefined {
  return memberships
    .filter(({ joinedAt, leftAt }) =>
      isWithin(assessment.assessedAt, { from: joinedAt, to: leftAt ?? NEVER }),
    )
    .filter(({ joinedAt, leftAt, updatedAt }) => joinedAt !== leftAt || updatedAt >= assessment.createdAt)
    .sort(
      (a, b) =>
        compareText(a.leftAt ?? NEVER, b.leftAt ?? NEVER) ||
        compareText(a.joinedAt, b.joinedAt) ||
        compareText(a.updatedAt, b.updatedAt),
    )[0];
}

/** The ids of students. */
export interface TermProgress {
  /** All who were in the group this term. */
  taught: Set<string>;
  /** Those who took such a step while they were in it. */
  progressed: Set<string>;
  regressed: Set<string>;
}

/** `memberships` and `steps` are all those of the group's subject that its past and present students have. */
export function termProgress(
  groupId: string,
  term: DayRange,
  rows: { memberships: readonly GroupMember[]; steps: readonly Step[]; students: readonly Student[] },
): TermProgress {
  const membershipsOf = new Map(rows.memberships.map(({ studentId }) => [studentId, [] as GroupMember[]]));
  for (const membership of rows.memberships) membershipsOf.get(membership.studentId)?.push(membership);
  const stepsHere = rows.steps.filter(
    ({ assessment }) =>
      isWithin(assessment.assessedAt, term) &&
      membershipAt(assessment, membershipsOf.get(assessment.studentId) ?? [])?.groupId === groupId,
  );
  // Dropping out ends no membership and has no date, but it was no later than the record's last change.
  const goneBefore = new Set(
    rows.students
      .filter(({ status, updatedAt }) => status !== "active" && updatedAt < term.from)
      .map(({ id }) => id),
  );
  const belonged = rows.memberships.filter(
    (membership) =>
      membership.groupId === groupId &&
      !goneBefore.has(membership.studentId) &&
      membership.joinedAt <= term.to &&
      (membership.leftAt ?? NEVER) > laterDay(membership.joinedAt, term.from),
  );
  const here = [...belonged, ...stepsHere.map(({ assessment }) => assessment)];
  return {
    taught: new Set(here.map(({ studentId }) => studentId)),
    progressed: studentsWhoWent("up", stepsHere, term),
    regressed: studentsWhoWent("down", stepsHere, term),
  };
}

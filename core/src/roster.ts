// Who is on a day's roll, and what a person has changed on it.
import type { Day } from "./dates";
import { countMarks, type MarkCounts } from "./formulas";
import type { Batch, Enrolment, GroupMember, Mark, Student } from "./rows";
import { isRunning } from "./rules";
import type { MarkStatus } from "./schemas";
import { foldName, sortedByName } from "./text";

export function isMemberOn(
  { joinedAt, leftAt }: Pick<GroupMember, "joinedAt" | "leftAt">,
  day: Day,
): boolean {
  return joinedAt <= day && (!leftAt || day < leftAt);
}

/** A student attends on the day that they complete, but is gone on the day that they drop out. */
export function isEnrolledOn({ enrolledOn, endedOn, completion, breaks }: Enrolment, day: Day): boolean {
  if (breaks.some(({ droppedOn, returnedOn }) => droppedOn <= day && day < returnedOn)) return false;
  return enrolledOn <= day && (!endedOn || day < endedOn || (day === endedOn && completion === "completed"));
}

/** The `enrolledOn` to offer for a new enrolment: a latecomer is not on the rolls before they came. */
export function joiningDay(batch: Pick<Batch, "startDate" | "endDate">, today: Day): Day {
  return isRunning(batch, today) ? today : batch.startDate;
}

export interface RosterLine {
  student: Student;
  /** The saved mark. Unmarked is never absent. */
  status: MarkStatus | null;
  /** Another student on the roll has the same name. */
  hasNamesake: boolean;
}

/** The rows of one group (with no enrolments) or of one batch (with no members). */
export interface PlaceRows {
  students: readonly Student[];
  members: readonly GroupMember[];
  enrolments: readonly Enrolment[];
  /** Of several marks for one student and day, the newest counts. */
  marks: readonly Mark[];
}

/** The ids of those who belonged on `day`. `statusOf` may answer undefined for an active student. */
export function expectedOn(
  day: Day,
  { members, enrolments }: Pick<PlaceRows, "members" | "enrolments">,
  statusOf: (studentId: string) => Student["status"] | undefined,
): Set<string> {
  // A child who has left school may still be in a batch, whose enrolment has a status of its own.
  const inGroup = members.filter((row) => isMemberOn(row, day) && statusOf(row.studentId) !== "dropped");
  const inBatch = enrolments.filter((row) => isEnrolledOn(row, day));
  const ids = [...inGroup, ...inBatch].map(({ studentId }) => studentId);
  return new Set(ids.filter((id) => statusOf(id) !== "deleted"));
}

/** Those who belonged on `day` and anyone marked on it, by name. Deleted students are on no roster. */
export function rosterOn(day: Day, { students, members, enrolments, marks }: PlaceRows): RosterLine[] {
  const latest = new Map<string, Mark>();
  for (const mark of marks) {
    const isNewest = mark.updatedAt >= (latest.get(mark.studentId)?.updatedAt ?? "");
    if (mark.date === day && isNewest) latest.set(mark.studentId, mark);
  }
  const statuses = new Map(students.map(({ id, status }) => [id, status]));
  const expected = expectedOn(day, { members, enrolments }, (id) => statuses.get(id));
  const listed = students.filter(
    ({ id, status }) => expected.has(id) || (latest.has(id) && status !== "deleted"),
  );
  // Namesakes keep their order from one day to the next.
  const sorted = sortedByName(listed, ({ name, id }) => [name, id]);
  const names = sorted.map(({ name }) => foldName(name));
  return sorted.map((student, at) => ({
    student,
    status: latest.get(student.id)?.status ?? null,
    hasNamesake: names[at] === names[at - 1] || names[at] === names[at + 1],
  }));
}

/** The marks that a person has set and not yet saved, by student id. Null takes a mark back. */
export type Choices = Readonly<Record<string, MarkStatus | null>>;

/** Less those that the roster already shows. Only the rest are saved, so nobody else's correction is undone. */
export function unsavedChoices(roster: readonly RosterLine[], choices: Choices): Choices {
  const saved = new Map(roster.map(({ student, status }) => [student.id, status]));
  return Object.fromEntries(Object.entries(choices).filter(([id, chosen]) => saved.get(id) !== chosen));
}

export function withChoices(roster: readonly RosterLine[], choices: Choices): RosterLine[] {
  return roster.map((line) => {
    const chosen = choices[line.student.id];
    return chosen === undefined ? line : { ...line, status: chosen };
  });
}

export interface RollTally extends MarkCounts {
  unmarked: number;
}

export function tallyOf(roster: readonly RosterLine[]): RollTally {
  const marks = roster.flatMap(({ status }) => (status ? [{ status }] : []));
  return { ...countMarks(marks), unmarked: roster.length - marks.length };
}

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

/** Those who belonged on `day` and anyone marked on it, by name. Deleted students are on no roster. */
export function rosterOn(day: Day, { students, members, enrolments, marks }: PlaceRows): RosterLine[] {
  const latest = new Map<string, Mark>();
  for (const mark of marks) {
    const isNewest = mark.updatedAt >= (latest.get(mark.studentId)?.updatedAt ?? "");
    if (mark.date === day && isNewest) latest.set(mark.studentId, mark);
  }
  const inGroup = new Set(members.filter((row) => isMemberOn(row, day)).map((row) => row.studentId));
  const inBatch = new Set(enrolments.filter((row) => isEnrolledOn(row, day)).map((row) => row.studentId));
  // A child who has left school may still be in a batch, whose enrolment has a status of its own.
  const listed = students.filter(
    ({ id, status }) =>
      status !== "deleted" && (latest.has(id) || inBatch.has(id) || (status === "active" && inGroup.has(id))),
  );
  // Namesakes keep their order from one day to the next.
  const sorted = sortedByName(listed, ({ name, id }) => `${name} !${id}`);
  const names = sorted.map(({ name }) => foldName(name));
  return sorted.map((student, at) => ({
    student,
    status: latest.get(student.id)?.status ?? null,
    hasNamesake: names[at] === names[at - 1] || names[at] === names[at + 1],
  }));
}

/** The marks that a person has set and not yet saved, by student id. */
export type Choices = ReadonlyMap<string, MarkStatus>;

/** The choices that differ from the roster. Only these are saved, so nobody else's correction is undone. */
export function unsavedChoices(roster: readonly RosterLine[], choices: Choices): Choices {
  return new Map(
    roster.flatMap(({ student, status }) => {
      const chosen = choices.get(student.id);
      return chosen && chosen !== status ? [[student.id, chosen] as const] : [];
    }),
  );
}

export function withChoices(roster: readonly RosterLine[], choices: Choices): RosterLine[] {
  return roster.map((line) => ({ ...line, status: choices.get(line.student.id) ?? line.status }));
}

export interface Tally extends MarkCounts {
  unmarked: number;
}

export function tallyOf(roster: readonly RosterLine[]): Tally {
  const marks = roster.flatMap(({ status }) => (status ? [{ status }] : []));
  return { ...countMarks(marks), unmarked: roster.length - marks.length };
}

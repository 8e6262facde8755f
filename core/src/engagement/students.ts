// Each student's attendance in one batch or group, from its rows.
import { firstHeldDay, isWithin, type Day, type DayRange } from "../dates";
import { attendancePct, countMarks, type MarkCounts } from "../formulas";
import type { Enrolment, Mark, Student } from "../rows";
import { laterDay } from "../rules";
import { hasEnded, type Completion } from "../schemas";
import { sortedByName } from "../text";
import { byFigure } from "./sorting";
import { THRESHOLDS } from "./thresholds";

export type DatedMark = Pick<Mark, "date" | "status">;

export interface AbsenceRun {
  /** Absences since they last came. An excused day neither counts nor ends the run. */
  absencesInARow: number;
  /** Null when they have not come in the days that a phone holds. */
  lastPresentOn: Day | null;
  slipping: boolean;
}

/**
 * One student's run of absences up to today. `days` is the `heldRange`, so that the phone and the
 * server agree. Absences count from `expectedFrom`, and none for a student who is no longer expected.
 */
export function absenceRunOf(
  marks: readonly DatedMark[],
  expectedFrom: Day | null,
  days: DayRange,
): AbsenceRun {
  const inRange = marks.filter(({ date }) => isWithin(date, days));
  const lastPresentOn = inRange.reduce(
    (last, { date, status }) => (status === "present" ? laterDay(last, date) : last),
    "",
  );
  const counted = inRange.filter(
    ({ date }) => expectedFrom !== null && date >= expectedFrom && date > lastPresentOn,
  );
  const absencesInARow = countMarks(counted).absent;
  return {
    absencesInARow,
    lastPresentOn: lastPresentOn || null,
    slipping: absencesInARow >= THRESHOLDS.absencesInARow,
  };
}

export const heldRange = (today: Day): DayRange => ({ from: firstHeldDay(today), to: today });

/** A student who came back after dropping out starts afresh. */
export function expectedInBatchFrom({
  completion,
  breaks,
}: Pick<Enrolment, "completion" | "breaks">): Day | null {
  return hasEnded(completion) ? null : (breaks.at(-1)?.returnedOn ?? "");
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export interface StudentAttendance extends MarkCounts, AbsenceRun {
  student: Student;
  attendancePct: number | null;
}

/** Lowest attendance in the range (null is all time) first. Runs of absences are today's, whatever the range. */
export function attendanceOfStudents(
  students: readonly Student[],
  marks: readonly Mark[],
  {
    range,
    today,
    expectedFrom,
  }: { range: DayRange | null; today: Day; expectedFrom: (student: Student) => Day | null },
): StudentAttendance[] {
  const marksOf = groupBy(marks, ({ studentId }) => studentId);
  const held = heldRange(today);
  return sortedByName(students, ({ name }) => name)
    .map((student) => {
      const own = marksOf.get(student.id) ?? [];
      const counts = countMarks(own.filter(({ date }) => !range || isWithin(date, range)));
      const run = absenceRunOf(own, student.status === "deleted" ? null : expectedFrom(student), held);
      return { student, attendancePct: attendancePct(counts), ...counts, ...run };
    })
    .sort((a, b) => byFigure(a.attendancePct, b.attendancePct));
}

export interface BatchRows {
  students: readonly Student[];
  enrolments: readonly Enrolment[];
  marks: readonly Mark[];
}

export interface StudentEngagement extends StudentAttendance {
  enrolment: Enrolment;
  /** As on the period's last day. */
  completion: Completion;
}

function completionOn({ completion, endedOn, breaks }: Enrolment, day: Day): Completion {
  if (breaks.some(({ droppedOn, returnedOn }) => droppedOn <= day && day < returnedOn)) return "dropped";
  return endedOn && endedOn > day ? "in_progress" : completion;
}

/** Lowest attendance first; those who have dropped out come last. */
export function studentsOfBatch(
  { students, enrolments, marks }: BatchRows,
  batch: { endDate: Day },
  range: DayRange | null,
  today: Day,
): StudentEngagement[] {
  const enrolmentOf = new Map(enrolments.map((enrolment) => [enrolment.studentId, enrolment]));
  function expectedFrom({ id }: Student): Day | null {
    const enrolment = enrolmentOf.get(id);
    return enrolment && batch.endDate >= today ? expectedInBatchFrom(enrolment) : null;
  }
  const hasDropped = ({ completion }: StudentEngagement): number => Number(completion === "dropped");
  return attendanceOfStudents(students, marks, { range, today, expectedFrom })
    .flatMap((line) => {
      const enrolment = enrolmentOf.get(line.student.id);
      const isUnmarked = line.present + line.absent + line.excused === 0;
      if (!enrolment || (range && enrolment.enrolledOn > range.to && isUnmarked)) return [];
      return {
        ...line,
        enrolment,
        completion: range ? completionOn(enrolment, range.to) : enrolment.completion,
      };
    })
    .sort((a, b) => hasDropped(a) - hasDropped(b));
}

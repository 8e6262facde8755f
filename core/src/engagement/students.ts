// One batch's students, from its rows.
import { isWithin, type Day, type DayRange } from "../dates";
import { attendancePct, countMarks, type MarkCounts } from "../formulas";
import type { Enrolment, Mark, Student } from "../rows";
import { hasEnded, type Completion } from "../schemas";
import { compareText, sortedByName } from "../text";
import { byPercent } from "./sorting";
import { THRESHOLDS } from "./thresholds";

export interface BatchRows {
  students: readonly Student[];
  enrolments: readonly Enrolment[];
  marks: readonly Mark[];
}

export interface StudentEngagement extends MarkCounts {
  student: Student;
  enrolment: Enrolment;
  /** As on the period's last day. */
  completion: Completion;
  attendancePct: number | null;
  /** Absences since they last came, whatever the period. An excused day neither counts nor ends the run. */
  absencesInARow: number;
  lastPresentOn: Day | null;
  /** Still on the roll of a batch that has not ended, and absent often enough in a row. */
  slipping: boolean;
}

/** Lowest attendance in the range (null is all time) first; those who have dropped out come last. */
export function studentsOfBatch(
  { students, enrolments, marks }: BatchRows,
  batch: { endDate: Day },
  range: DayRange | null,
  today: Day,
): StudentEngagement[] {
  const studentOf = new Map(students.map((student) => [student.id, student]));
  const marksOf = new Map(enrolments.map(({ studentId }) => [studentId, [] as Mark[]]));
  for (const mark of [...marks].sort((a, b) => compareText(b.date, a.date)))
    marksOf.get(mark.studentId)?.push(mark);

  const lines = enrolments.flatMap((enrolment) => {
    const student = studentOf.get(enrolment.studentId);
    const newestFirst = marksOf.get(enrolment.studentId) ?? [];
    const inRange = newestFirst.filter(({ date }) => !range || isWithin(date, range));
    if (!student || (range && enrolment.enrolledOn > range.to && inRange.length === 0)) return [];
    const soFar = newestFirst.filter(({ date }) => date <= today);
    const lastPresentOn = soFar.find(({ status }) => status === "present")?.date ?? null;
    const absencesInARow = countMarks(soFar.filter(({ date }) => date > (lastPresentOn ?? ""))).absent;
    const isExpected =
      batch.endDate >= today && !hasEnded(enrolment.completion) && student.status !== "deleted";
    const counts = countMarks(inRange);
    const endedLater = range && enrolment.endedOn && enrolment.endedOn > range.to;
    const slipping = isExpected && absencesInARow >= THRESHOLDS.absencesInARow;
    return {
      student,
      enrolment,
      completion: endedLater ? ("in_progress" as const) : enrolment.completion,
      ...counts,
      attendancePct: attendancePct(counts),
      absencesInARow,
      lastPresentOn,
      slipping,
    };
  });
  const hasDropped = ({ completion }: StudentEngagement): number => Number(completion === "dropped");
  return sortedByName(lines, ({ student }) => student.name).sort(
    (a, b) => hasDropped(a) - hasDropped(b) || byPercent(a.attendancePct, b.attendancePct),
  );
}

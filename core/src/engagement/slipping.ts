// The list of students who are slipping. The server and an offline phone both make it here.
import type { Day } from "../dates";
import type { Batch, Enrolment, FollowUp, Mark, Student } from "../rows";
import { compareText, sortedByName } from "../text";
import {
  absenceRunOf,
  expectedInBatchFrom,
  groupBy,
  heldRange,
  type AbsenceRun,
  type DatedMark,
} from "./students";

export interface SlippingRows {
  /** Those that have not ended, at centers that are not archived. */
  batches: readonly Pick<Batch, "id" | "centerId">[];
  enrolments: readonly Pick<Enrolment, "batchId" | "studentId" | "completion" | "breaks">[];
  students: readonly Pick<Student, "id" | "name" | "status" | "guardianName" | "guardianPhone">[];
  marks: readonly (DatedMark & Pick<Mark, "batchId" | "studentId">)[];
  followUps: readonly FollowUp[];
}

/** An entry of `GET /engagement/slipping`. */
export interface SlippingStudent extends Omit<AbsenceRun, "slipping"> {
  studentId: string;
  batchId: string;
  centerId: string;
  name: string;
  guardianName: string;
  guardianPhone: string | null;
  /** The latest since they last came. */
  followUp: FollowUp | null;
}

const enrolmentKey = ({ batchId, studentId }: Pick<Mark, "batchId" | "studentId">): string =>
  `${batchId}/${studentId}`;

const byId = <Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]));

const newestFirst = (a: FollowUp, b: FollowUp): number =>
  compareText(b.date, a.date) || compareText(b.updatedAt, a.updatedAt) || compareText(b.id, a.id);

/** Those with no follow-up first, then those whose last one is oldest; among equals, the longest absent. */
export function slippingStudents(rows: SlippingRows, today: Day): SlippingStudent[] {
  const held = heldRange(today);
  const [batches, students] = [byId(rows.batches), byId(rows.students)];
  const marksOf = groupBy(rows.marks, enrolmentKey);
  const followUpsOf = groupBy([...rows.followUps].sort(newestFirst), enrolmentKey);

  const found = rows.enrolments.flatMap((enrolment): SlippingStudent | [] => {
    const { batchId, studentId } = enrolment;
    const [batch, student] = [batches.get(batchId), students.get(studentId)];
    if (!batch || !student || student.status === "deleted") return [];
    const key = enrolmentKey(enrolment);
    const { slipping, ...run } = absenceRunOf(marksOf.get(key) ?? [], expectedInBatchFrom(enrolment), held);
    if (!slipping) return [];
    const { name, guardianName, guardianPhone = null } = student;
    const followUp =
      followUpsOf.get(key)?.find(({ date }) => date >= held.from && date > (run.lastPresentOn ?? "")) ?? null;
    return {
      studentId,
      batchId,
      centerId: batch.centerId,
      name,
      guardianName,
      guardianPhone,
      ...run,
      followUp,
    };
  });
  found.sort((a, b) => compareText(enrolmentKey(a), enrolmentKey(b)));
  return sortedByName(found, ({ name }) => name).sort(
    (a, b) =>
      compareText(a.followUp?.date ?? "", b.followUp?.date ?? "") || b.absencesInARow - a.absencesInARow,
  );
}

/** The enrolments that a few recent marks do not clear, so that a phone reads the full history of only those. */
export function notSeenLately<Row extends SlippingRows["enrolments"][number]>(
  enrolments: readonly Row[],
  recentMarks: SlippingRows["marks"],
  today: Day,
): Row[] {
  const held = heldRange(today);
  const marksOf = groupBy(recentMarks, enrolmentKey);
  return enrolments.filter((enrolment) => {
    const expectedFrom = expectedInBatchFrom(enrolment);
    const run = absenceRunOf(marksOf.get(enrolmentKey(enrolment)) ?? [], expectedFrom, held);
    return expectedFrom !== null && (run.slipping || run.lastPresentOn === null);
  });
}

import { sortedByName, type Batch, type Enrolment, type Student } from "@field/core";
import { usePlace, type NamedPlace } from "./places";
import { useRows, type RowsQuery } from "./rows";

export type NamedBatch = NamedPlace & { batch: Batch };

/** Null when the phone does not hold it. */
export const useBatch = (batchId: string): RowsQuery<NamedBatch | null> =>
  usePlace({ batchId }) as RowsQuery<NamedBatch | null>;

export interface Enrolled {
  enrolment: Enrolment;
  student: Student;
}

/** By name, with deleted students last: their enrolments still count. */
export function useEnrolled(batchId: string): RowsQuery<Enrolled[]> {
  return useRows(
    ["enrolled", batchId],
    async (source) => {
      const rows = await source.read("enrolments", { batchId });
      const enrolments = new Map(rows.map((row) => [row.studentId, row]));
      const students = await source.read("students", { id: [...enrolments.keys()] });
      return sortedByName(students, ({ name, status }) => `${status === "deleted" ? 1 : 0} ${name}`).flatMap(
        (student) => {
          const enrolment = enrolments.get(student.id);
          return enrolment ? [{ enrolment, student }] : [];
        },
      );
    },
    { slice: { batchId, tables: ["students", "enrolments"] } },
  );
}

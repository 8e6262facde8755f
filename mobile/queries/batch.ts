import { sortedByName, type Batch, type Enrolment, type Mark, type Student } from "@field/core";
import { usePlace, type NamedBatch } from "./places";
import { useRows, type RowsQuery } from "./rows";

/** Null when the phone does not hold it. */
export const useBatch = (batchId: string): RowsQuery<NamedBatch | null> =>
  usePlace({ batchId }) as RowsQuery<NamedBatch | null>;

export interface Enrolled {
  enrolment: Enrolment;
  student: Student;
}

const isDeleted = ({ status }: Student): number => Number(status === "deleted");

/** By name, with deleted students last: their enrolments still count. */
export function useEnrolled(batchId: string): RowsQuery<Enrolled[]> {
  return useRows(
    ["enrolled", batchId],
    async (source) => {
      const rows = await source.read("enrolments", { batchId });
      const enrolments = new Map(rows.map((row) => [row.studentId, row]));
      const students = await source.read("students", { id: [...enrolments.keys()] });
      return sortedByName(students, ({ name }) => name)
        .sort((a, b) => isDeleted(a) - isDeleted(b))
        .flatMap((student) => {
          const enrolment = enrolments.get(student.id);
          return enrolment ? [{ enrolment, student }] : [];
        });
    },
    { slice: { batchId, tables: ["students", "enrolments"] } },
  );
}

export interface BatchMarks {
  /** Undefined until the server has answered for the days that the phone does not hold, or has failed to. */
  all: Mark[] | undefined;
  /** Those known so far. */
  known: Mark[];
  /** The older days could not be fetched. */
  partial: boolean;
}

/** A batch's marks since it began, or one student's. With `anyWillDo`, one on the phone spares the request. */
export function useBatchMarks(
  batch: Batch | undefined,
  { studentId, anyWillDo = false }: { studentId?: string; anyWillDo?: boolean } = {},
): BatchMarks {
  const filter = { batchId: batch?.id ?? [], studentId };
  const recent = useRows(["recentMarks", filter], (source) => source.read("attendance", filter)).data;
  const enough = anyWillDo && Boolean(recent?.length);
  const whole = useRows(["allMarks", filter], (source) => source.read("attendance", filter), {
    slice: batch && {
      ...(studentId ? { studentId } : { batchId: batch.id }),
      from: batch.startDate,
      tables: ["attendance"],
    },
    enabled: recent !== undefined && !enough,
  });
  const partial = !whole.data && Boolean(whole.error);
  const all = enough || partial ? recent : whole.data;
  return { all, known: all ?? recent ?? [], partial };
}

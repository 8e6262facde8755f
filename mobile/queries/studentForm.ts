import {
  cohortOn,
  sortedByName,
  type Batch,
  type Cohort,
  type Draft,
  type Program,
  type Reach,
  type School,
  type Student,
} from "@field/core";
import { useToday } from "./clock";
import { useRows, type RowsQuery } from "./rows";
import { readCohorts, readSchoolChoices } from "./students";

export interface StudentFormRows {
  /** Null for a registration. */
  student: Student | null;
  batch: Batch | null;
  schools: School[];
  cohorts: Cohort[];
  programs: Program[];
  defaults: Partial<Draft<"students">>;
}

/** Null when the student or the batch is no longer the user's to change. */
export function useStudentFormRows(
  reach: Reach,
  { studentId, batchId, schoolId }: { studentId?: string; batchId?: string; schoolId?: string },
): RowsQuery<StudentFormRows | null> {
  const today = useToday();
  return useRows(
    ["studentForm", studentId, batchId, schoolId, reach, today],
    async (source) => {
      const [student = null] = await source.read("students", { id: studentId ?? [] });
      const [batch = null] = await source.read("batches", { id: batchId ?? [] });
      if ((studentId && !student) || (batchId && !batch) || student?.status === "deleted") return null;
      const schools = await readSchoolChoices(source, reach, student);
      const cohorts = (await source.read("cohorts")).filter(
        ({ id, archived }) => !archived || id === student?.cohortId,
      );
      const programs = await source.read("programs");
      const rows = { student, batch, schools, programs, cohorts: sortedByName(cohorts, ({ name }) => name) };
      if (student) return { ...rows, defaults: { ...student, dob: student.dob ?? undefined } };

      const [center] = await source.read("centers", { id: batch?.centerId ?? [] });
      const likely = center?.schoolId ?? schoolId ?? onlyOf(reach.schoolIds);
      const program = batch || reach.schoolIds.length === 0 ? "skills" : "literacy_numeracy";
      const defaults = {
        name: "",
        guardianName: "",
        consent: false,
        schoolId: (schools.find(({ id }) => id === likely) ?? onlyOf(schools))?.id,
        cohortId: cohortOn(today, await readCohorts(source, program))?.id ?? null,
      };
      return { ...rows, defaults };
    },
    // The form must stay up, with what was typed, while the day turns or a sync changes the reach.
    { keepPrevious: true },
  );
}

const onlyOf = <Item>(items: readonly Item[]): Item | undefined =>
  items.length === 1 ? items[0] : undefined;

import {
  reportRange,
  seesStudent,
  sortedByName,
  studentReport,
  type Cohort,
  type Group,
  type ProgramCode,
  type Reach,
  type School,
  type Student,
  type StudentReport,
} from "@field/core";
import type { RowSource } from "@field/sync";
import { fromByteArray } from "base64-js";
import { useTranslation } from "react-i18next";
import { toast } from "@/stores/toast";
import { useServices } from "@/contexts/services";
import { useToday } from "./clock";
import { ROWS, SLICE } from "./freshness";
import { useRows, type RowsQuery } from "./rows";

export async function readCohorts(source: RowSource, code: ProgramCode): Promise<Cohort[]> {
  const ids = (await source.read("programs")).filter((row) => row.code === code).map(({ id }) => id);
  return (await source.read("cohorts")).filter(({ programId }) => ids.includes(programId));
}

export interface StudentRecord extends StudentReport {
  student: Student;
  school?: School;
  cohort?: Cohort;
  groups: Group[];
  deletionRequested: boolean;
}

/** Null when the user does not see the student. */
export function useStudentRecord(studentId: string): RowsQuery<StudentRecord | null> {
  const today = useToday();
  const range = reportRange(today);
  return useRows(
    ["studentRecord", studentId, today],
    async (source) => {
      const [student] = await source.read("students", { id: studentId });
      if (!student) return null;
      const memberships = await source.read("groupMembers", { studentId });
      const open = memberships.filter(({ leftAt }) => !leftAt).map(({ groupId }) => groupId);
      const rows = {
        attendance: await source.read("attendance", { studentId, date: range }),
        assessments: await source.read("assessments", { studentId }),
        levels: await source.read("levels"),
        groups: await source.read("groups", { id: memberships.map(({ groupId }) => groupId) }),
      };
      return {
        ...studentReport(rows, today),
        student,
        school: (await source.read("schools", { id: student.schoolId }))[0],
        cohort: (await source.read("cohorts")).find(({ id }) => id === student.cohortId),
        groups: rows.groups.filter(({ id }) => open.includes(id)),
        deletionRequested: (await source.read("deletionRequests")).some(
          (request) => request.studentId === studentId && request.status === "open",
        ),
      };
    },
    { slice: { studentId, ...range, tables: ["students", "groupMembers", "assessments", "attendance"] } },
  );
}

/** Only the server can merge. Either record may still be in the Outbox, so the phone syncs first. */
export function useMergeStudents(): (id: string, intoId: string) => Promise<void> {
  const { t } = useTranslation();
  const { engine, queryClient } = useServices();
  return async (id, into) => {
    await engine.sync();
    await engine.api.post(`/students/${id}/merge`, { into });
    await engine.sync();
    // A sync does not bring head office its students.
    queryClient.removeQueries({ queryKey: [SLICE] });
    void queryClient.invalidateQueries({ queryKey: [ROWS] });
    toast(t("literacy.merge.done"));
  };
}

/** As a `data:` URI; null when there is no photo. */
export function useStudentPhoto(student: Student | null): RowsQuery<string | null> {
  return useRows(["photo", student?.id, student?.photoPath, student?.status], async (source) => {
    const jpeg = student && student.status !== "deleted" && (await source.readPhoto(student));
    return jpeg ? `data:image/jpeg;base64,${fromByteArray(jpeg)}` : null;
  });
}

/** The schools that a student can be put in without leaving the user's sight: their own first. */
export async function readSchoolChoices(
  source: RowSource,
  reach: Reach,
  student: Student | null,
): Promise<School[]> {
  const studentId = student ? [student.id] : [];
  const memberships = await source.read("groupMembers", { studentId });
  const enrolments = await source.read("enrolments", { studentId });
  const createdBy = student?.createdBy ?? reach.userId;
  const choices = (await source.read("schools")).filter(
    ({ id, archived }) =>
      id === student?.schoolId ||
      (!archived && seesStudent(reach, { schoolId: id, createdBy }, memberships, enrolments)),
  );
  return sortedByName(choices, ({ id, name }) => [!reach.schoolIds.includes(id), name]);
}

// Assessing a whole group at once.
import type { Day } from "../dates";
import type { Assessment, Student } from "../rows";
import type { Subject } from "../schemas";
import type { Fields } from "../tables";
import { distinctLabels } from "./labels";
import type { Step } from "./progression";

export interface SheetLine {
  student: Student;
  /** The name, and what tells it from a namesake's. */
  label: string;
  /** The assessment that this day's follows. Without one, this day's is the baseline. */
  previous: Step | null;
  /** The level assessment that this user has already saved for the day. Another choice corrects it. */
  saved: Assessment | null;
}

/** The level chosen for each student and not yet saved, by id. */
export type ChosenLevels = Readonly<Partial<Record<string, string>>>;

/** `steps` are of the group's subject, oldest first. */
export function assessmentSheet(
  students: readonly Student[],
  steps: readonly Step[],
  day: Day,
  userId: string,
): SheetLine[] {
  const labels = distinctLabels(students, ({ name, guardianName }) => [name, guardianName]);
  const soFar = new Map(students.map(({ id }) => [id, [] as Step[]]));
  for (const step of steps) {
    if (step.assessment.assessedAt <= day) soFar.get(step.assessment.studentId)?.push(step);
  }
  return students.map((student) => {
    const own = soFar.get(student.id) ?? [];
    const last = own.at(-1);
    const corrects =
      last?.type === "level" && last.assessment.assessedAt === day && last.assessment.assessorId === userId;
    return {
      student,
      label: labels.get(student.id) ?? student.name,
      previous: (corrects ? own.at(-2) : last) ?? null,
      saved: corrects ? last.assessment : null,
    };
  });
}

type SheetChange = { row: Fields<"assessments"> } | { edit: Pick<Assessment, "id" | "levelId"> };

/** What saving the sheet writes. A student with no level chosen is left alone. */
export function sheetChanges(
  lines: readonly SheetLine[],
  chosen: ChosenLevels,
  { subject, assessedAt }: { subject: Subject; assessedAt: Day },
): SheetChange[] {
  return lines.flatMap(({ student, previous, saved }): SheetChange | [] => {
    const levelId = chosen[student.id];
    if (!levelId || levelId === saved?.levelId) return [];
    if (saved) return { edit: { id: saved.id, levelId } };
    const type = previous ? "level" : "baseline";
    return { row: { studentId: student.id, subject, type, levelId, assessedAt, score: null, notes: null } };
  });
}

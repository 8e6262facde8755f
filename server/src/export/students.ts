// The students whom a user sees, as a file that can be edited and imported.
import {
  compareText,
  csvFile,
  csvRows,
  STUDENT_COLUMNS,
  STUDENT_HEADINGS,
  studentCell,
  toInstant,
  type ImportFields,
  type Language,
  type Subject,
  type User,
} from "@field/core";
import { and, eq, ne } from "drizzle-orm";
import { Readable } from "node:stream";
import { loadViewer } from "../access/viewer";
import { visibleTo } from "../access/visibility";
import { todayOf, type Context } from "../context";
import { schools, students } from "../db/schema";
import { currentBatchIds, currentGroupIds, loadChildren, type KnownChild } from "../imports/children";
import { loadDirectory, type Directory } from "../imports/directory";
import { inPieces } from "../imports/pieces";

/** "Assessed on" and "Joined on" stay empty: they date what an import adds. */
function fieldsOf(child: KnownChild, directory: Directory, language: Language): ImportFields {
  const { id, name, gender, dob, grade, guardianName, guardianPhone, status, schoolId, cohortId } =
    child.student;
  const school = directory.schools.get(schoolId);
  const baseline = (subject: Subject): string | undefined => {
    const [first] = child.baselines
      .filter((row) => row.subject === subject)
      .sort((a, b) => compareText(a.assessedAt, b.assessedAt));
    const level = directory.levels.get(first?.levelId ?? "");
    return (language === "hi" && level?.label_hi) || level?.label_en;
  };
  const labels = (ids: string[]): string => ids.map(directory.labelOf).sort().join("; ");
  return {
    ...{ id, name, gender, grade, guardianName, status },
    dob: dob ?? undefined,
    guardianPhone: guardianPhone ?? undefined,
    school: school?.name,
    udiseCode: school?.udiseCode ?? undefined,
    consent: "yes",
    cohort: directory.cohorts.get(cohortId ?? "")?.name,
    literacyLevel: baseline("literacy"),
    numeracyLevel: baseline("numeracy"),
    group: labels(currentGroupIds(child)),
    batch: labels(currentBatchIds(child)),
  };
}

export async function exportStudents(
  context: Context,
  user: User,
  language: Language,
  schoolId?: string,
): Promise<Readable> {
  const { db } = context;
  // Taken before any row is read, so whatever is edited meanwhile is newer than the file.
  const exportedAt = toInstant(context.now());
  const { reach } = await loadViewer(db, user.id);
  const directory = await loadDirectory(db, reach, todayOf(context));
  const listed = await db
    .select({ id: students.id })
    .from(students)
    .innerJoin(schools, eq(schools.id, students.schoolId))
    .where(
      and(
        visibleTo(reach, "students"),
        schoolId ? eq(students.schoolId, schoolId) : undefined,
        ne(students.status, "deleted"),
      ),
    )
    .orderBy(schools.name, schools.id, students.grade, students.searchName, students.id);

  async function* chunks(): AsyncGenerator<string> {
    yield csvFile(STUDENT_COLUMNS.map((column) => STUDENT_HEADINGS[column][language]));
    for await (const piece of inPieces(listed.map(({ id }) => id))) {
      const children = await loadChildren(db, reach, piece);
      const rows = piece
        .flatMap((id) => children.get(id) ?? [])
        .map((child) => ({ ...fieldsOf(child, directory, language), exportedAt }));
      yield csvRows(rows.map((row) => STUDENT_COLUMNS.map((column) => studentCell(row, column, language))));
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}

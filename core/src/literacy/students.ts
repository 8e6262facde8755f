import type { Student } from "../rows";
import { foldName, searchTest, sortedByName } from "../text";

/** Folds and sorts the names once, so that each keystroke is only a scan. Deleted students come last. */
export function studentFinder(students: readonly Student[]): (query: string) => Student[] {
  const entries = sortedByName(students, ({ name }) => name || "\uffff").map((student) => ({
    student,
    matches: searchTest(student),
  }));
  return (query) => {
    const wanted = foldName(query);
    return entries.filter(({ matches }) => matches(wanted)).map(({ student }) => student);
  };
}

type Identity = Pick<Student, "name" | "dob" | "schoolId">;

export function looksLikeSameChild(a: Identity, b: Identity): boolean {
  return a.schoolId === b.schoolId && a.dob === b.dob && foldName(a.name) === foldName(b.name);
}

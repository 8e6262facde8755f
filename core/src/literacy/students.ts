import type { Student } from "../rows";
import { foldAndSort, foldName, matchesFolded } from "../text";

/** Folds and sorts the names once, so that each keystroke is only a scan. Deleted students come last. */
export function studentFinder(students: readonly Student[]): (query: string) => Student[] {
  const entries = foldAndSort(students, ({ name }) => name || "\uffff");
  return (query) => {
    const wanted = foldName(query);
    return entries
      .filter(({ item, folded }) => matchesFolded(item.id, folded, wanted))
      .map(({ item }) => item);
  };
}

type Identity = Pick<Student, "name" | "dob" | "schoolId">;

export function looksLikeSameChild(a: Identity, b: Identity): boolean {
  return a.schoolId === b.schoolId && a.dob === b.dob && foldName(a.name) === foldName(b.name);
}

// What goes when a student is deleted. Marks, enrolments and memberships stay, so every figure does.
import type { TableName } from "@field/core";

type Kind = TableName | "photos";

const BLANKS: Partial<Record<Kind, object>> = {
  students: { name: "", guardianName: "", dob: null, photoPath: null, status: "deleted" },
  assessments: { notes: null },
  deletionRequests: { reason: "" },
  photos: {},
};

export const PERSONAL = Object.keys(BLANKS) as Kind[];

/** The student of whom a row says something personal. */
export function personalTo(table: Kind, row: object): string | null {
  const { id, studentId } = row as { id?: string; studentId?: string | null };
  return (BLANKS[table] && (table === "students" ? id : studentId)) ?? null;
}

export function isErased(table: Kind, row: object, studentIds: ReadonlySet<string>): boolean {
  return studentIds.has(personalTo(table, row) ?? "");
}

export function blanked<Row extends object>(table: Kind, row: Row): Row {
  return { ...row, ...BLANKS[table] };
}

// What goes when a student's data is deleted. Marks, enrolments and memberships stay, so every figure does.
import type { TableName } from "./rows";
import { declarationOf, tablesWith, type KeyFields } from "./tables";

export const PERSONAL_TABLES: readonly TableName[] = tablesWith("personal");

/** The student of whom a row says something personal. */
export function personalTo(table: TableName, row: KeyFields): string | null {
  return (declarationOf(table).personal && (table === "students" ? row.id : row.studentId)) ?? null;
}

/** The values that replace a row's personal fields. */
export function blanksOf(table: TableName): object {
  return { ...declarationOf(table).personal, ...(table === "students" && { status: "deleted" }) };
}

/** Finds a full name in a note in any case and spacing, but not inside a longer word. */
export function replaceName(text: string, name: string, replacement: string): string {
  const words = name.split(/\s+/).map((word) => word.replace(/[\\^$.*+?()[\]{}|/]/g, "\\$&"));
  const whole = new RegExp(`(^|[^\\p{L}\\p{M}])${words.join("\\s+")}(?![\\p{L}\\p{M}])`, "giu");
  return name ? text.replace(whole, (_, before: string) => before + replacement) : text;
}

export const withoutName = (text: string, name: string): string => replaceName(text, name, "…");

// The one writer of every CSV that the product makes.
import Papa from "papaparse";

/** Null and undefined are empty cells. */
export type CsvCell = string | number | boolean | null | undefined;
export type CsvRow = readonly CsvCell[];

/** Excel reads a file as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = "\ufeff";
const NEWLINE = "\r\n";

/**
 * A spreadsheet may run such text, so it is written behind an apostrophe. Text that already looks guarded gets
 * one more, which lets `unguardCell` undo the guard exactly.
 */
const LIKE_A_FORMULA = /^['\s]*[=+\-@＝＋－＠\t\r]/;

/** Some spreadsheets also split at these, which could start a cell with a formula. */
const holdsOtherSeparator = (cell: unknown): boolean => typeof cell === "string" && /[;\t]/.test(cell);

/** Rows that continue a file. Chunks can be joined as they are. */
export function csvRows(rows: readonly CsvRow[]): string {
  if (rows.length === 0) return "";
  const options = { newline: NEWLINE, escapeFormulae: LIKE_A_FORMULA, quotes: holdsOtherSeparator };
  return Papa.unparse([...rows], options) + NEWLINE;
}

/** A whole file, or with no rows the first chunk of one. */
export function csvFile(headings: readonly string[], rows: readonly CsvRow[] = []): string {
  return BYTE_ORDER_MARK + csvRows([headings, ...rows]);
}

/** The text that a cell of one of these files was written from. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell;
}

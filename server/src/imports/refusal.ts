import { IMPORT_LIMITS, type ImportError } from "@field/core";
import { ApiError } from "../http/api";

/** A sheet with more is not read to its end. It leaves room for titles, headings and totals. */
export const MOST_FILLED_ROWS = IMPORT_LIMITS.rows * 1.1;

/** For callers without the app, which words these itself. */
const MESSAGES = {
  not_a_spreadsheet: "This file cannot be read. Save it as an Excel workbook (.xlsx) or as CSV UTF-8.",
  workbook_too_large: "The workbook holds too much. Copy only the children's columns into a new one.",
  too_many_rows: "The file has too many rows. Split it.",
  unclosed_quote: "A quotation mark in this line is never closed.",
  no_headings:
    "No row has headings such as Name and Date of birth. Add them, and save as .xlsx or CSV UTF-8.",
  no_rows: "There are no children under the headings.",
  missing_column: "Without an ID column, the file needs this column.",
  mixed_dates: "This column has both day-first and month-first dates. PlannedWrite them all day first.",
} satisfies Partial<Record<ImportError, string>>;

/** The file as a whole cannot be imported. */
export function fileRefusal(code: keyof typeof MESSAGES, details: Record<string, unknown> = {}): ApiError {
  const status = code === "workbook_too_large" || code === "too_many_rows" ? 413 : 400;
  return new ApiError(status, code, { message: MESSAGES[code], ...details });
}

// The server's codes for a file and its rows, in the user's language.
import {
  csvFile,
  DATE_COLUMNS,
  fields,
  IMPORT_LIMITS,
  STUDENT_COLUMNS,
  STUDENT_HEADINGS,
  studentCell,
  type Day,
  type ErrorReply,
  type ImportError,
  type ImportFields,
  type ImportProblem,
  type ImportReason,
  type ImportReply,
  type StudentColumn,
} from "@field/core";
import dayjs from "dayjs";
import { imports } from "@/locales/en/imports";
import { reasonText } from "@/locales/errors";
import type { Format } from "@/locales/format";
import { i18n } from "@/locales/i18n";

export const columnName = (column: StudentColumn, { language }: Format): string =>
  STUDENT_HEADINGS[column][language];

export function problemText({ column, reason, other }: ImportProblem, format: Format): string {
  const row = other?.line && i18n.t("imports.row", { line: other.line });
  const text =
    reason in imports.reasons
      ? i18n.t(`imports.reasons.${reason as ImportReason}`, {
          other: other?.name && row ? `${other.name} (${row})` : (other?.name ?? row),
        })
      : reasonText(reason);
  return `${columnName(column, format)}: ${text}`;
}

/** Undefined unless the reply refuses the file itself. */
export function fileRefusalText(reply: ErrorReply | null, format: Format): string | undefined {
  if (!reply || !Object.hasOwn(imports.errors, reply.error)) return undefined;
  return i18n.t(`imports.errors.${reply.error as ImportError}`, {
    line: reply.line,
    dayFirstLine: reply.dayFirstLine,
    monthFirstLine: reply.monthFirstLine,
    column: reply.column && columnName(reply.column as StudentColumn, format),
    rows: format.count(IMPORT_LIMITS.rows),
    megabytes: IMPORT_LIMITS.bytes / 2 ** 20,
  });
}

/** With the month in words, so that nobody and no spreadsheet can swap it with the day. */
export function spelledCell(
  row: ImportFields,
  column: StudentColumn,
  { language, fullDate }: Pick<Format, "language" | "fullDate">,
): string {
  const cell = studentCell(row, column, language);
  return DATE_COLUMNS.includes(column) && fields.day.safeParse(cell).success ? fullDate(cell) : cell;
}

/** The refused rows in the columns that were read, to fix and send again. */
export function refusedFile({ columns, rows }: ImportReply, format: Format): string {
  const read = STUDENT_COLUMNS.filter((column) => columns.some(({ readAs }) => readAs === column));
  const refused = rows.filter(({ action }) => action === "refused");
  // A column that the file lacked is added where a row needs it.
  const needed = new Set(refused.flatMap(({ problems }) => problems.map(({ column }) => column)));
  const written = STUDENT_COLUMNS.filter((column) => read.includes(column) || needed.has(column));
  const inFile = {
    language: format.language,
    fullDate: (day: Day) => dayjs(day).locale("en").format("D MMM YYYY"),
  };
  return csvFile(
    [
      ...written.map((column) => columnName(column, format)),
      i18n.t("imports.reasonHeading"),
      i18n.t("imports.lineHeading"),
    ],
    refused.map(({ line, fields, problems }) => [
      ...written.map((column) => spelledCell(fields, column, inFile)),
      problems.map((problem) => problemText(problem, format)).join(" "),
      line,
    ]),
  );
}

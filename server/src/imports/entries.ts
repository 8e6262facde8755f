// A file as one entry for each child, before anything is looked up.
import {
  DATE_COLUMNS,
  IMPORT_LIMITS,
  type ImportColumn,
  type ImportFields,
  type ImportProblem,
  type StudentColumn,
} from "@field/core";
import { dateOrderOf } from "./dates";
import { findTable, meaningOf, type Table } from "./headings";
import { inPieces } from "./pieces";
import { fileRefusal } from "./refusal";
import { readSheets, type SheetRow } from "./sheets";
import { isBlank, plainDigits, readValue } from "./values";
import { tidyCell } from "./words";

export interface Entry {
  line: number;
  fields: ImportFields;
  problems: ImportProblem[];
}

/** A whole id, or the short one that the app shows. */
export const STUDENT_ID = /^[\da-f]{8}(-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12})?$/i;
const TOTAL = /^((grand|sub) ?)?totals?\b|^(कुल|योग|महायोग)(?![\p{L}\p{M}])/iu;
/** Longer than any value that can be stored, so a cut cell is still refused. */
const LONGEST_CELL = 2000;

type Texts = { [Column in StudentColumn]?: string };
type TextRow = { line: number; texts: Texts };

function textsOf({ positions }: Table, { cells }: SheetRow): Texts {
  const texts: Texts = {};
  for (const [column, places] of positions) {
    const filled = places
      .map((at) => tidyCell((cells[at] ?? "").slice(0, LONGEST_CELL)))
      .find((text) => !isBlank(text, column));
    if (filled) texts[column] = filled;
  }
  return texts;
}

/** Empty and total rows, headings repeated for each page, and the rows of notes or numbers under headings. */
function isFurniture({ cells }: SheetRow, texts: Texts): boolean {
  if (STUDENT_ID.test(texts.id ?? "")) return false;
  const filled = cells.map((cell) => cell.trim()).filter(Boolean);
  const hasBirthDate = /\p{Nd}\P{Nd}+\p{Nd}|\p{Nd}{5}/u.test(texts.dob ?? "");
  return (
    Object.keys(texts).every((column) => column === "id") ||
    (!hasBirthDate &&
      (filled.some((cell) => TOTAL.test(cell)) ||
        meaningOf(texts.name ?? "")?.column === "name" ||
        filled.every((cell) => /^([([].*[)\]]|\p{Nd}{1,2})$/u.test(cell))))
  );
}

/** How each date column must be read. One that could be either follows the file's others. */
function dateOrders(rows: TextRow[]): Map<StudentColumn, ImportColumn["dates"]> {
  const orders = DATE_COLUMNS.map((column) => ({
    column,
    ...dateOrderOf(rows.map(({ line, texts }) => ({ line, text: plainDigits(texts[column] ?? "") }))),
  }));
  const fileIsMonthFirst =
    orders.some((order) => order.monthFirstLine) && !orders.some((order) => order.dayFirstLine);
  return new Map(
    orders.map(({ column, dayFirstLine, monthFirstLine, maybeSwapped }) => {
      if (dayFirstLine && monthFirstLine)
        throw fileRefusal("mixed_dates", { column, dayFirstLine, monthFirstLine });
      if (monthFirstLine || fileIsMonthFirst) return [column, "monthFirst"];
      return [column, maybeSwapped ? "maybeSwapped" : undefined];
    }),
  );
}

export async function readEntries(bytes: Buffer): Promise<{ columns: ImportColumn[]; entries: Entry[] }> {
  const table = findTable(await readSheets(bytes));
  const { headings, positions } = table;
  // A column of the organisation's own numbers may be called ID too.
  const [idAt = -1] = positions.get("id") ?? [];
  if (!table.rows.some(({ cells }) => STUDENT_ID.test(cells[idAt]?.trim() ?? ""))) positions.delete("id");
  const missing = (["name", "dob"] as const).find((column) => !positions.has(column));
  if (missing && !positions.has("id")) throw fileRefusal("missing_column", { column: missing });

  const rows: TextRow[] = [];
  for await (const piece of inPieces(table.rows)) {
    for (const row of piece) {
      const texts = textsOf(table, row);
      if (!isFurniture(row, texts)) rows.push({ line: row.line, texts });
    }
    if (rows.length > IMPORT_LIMITS.rows) throw fileRefusal("too_many_rows");
  }
  if (rows.length === 0) throw fileRefusal("no_rows");

  const orders = dateOrders(rows);
  const entries: Entry[] = [];
  for await (const piece of inPieces(rows)) {
    for (const { line, texts } of piece) {
      const entry: Entry = { line, fields: {}, problems: [] };
      for (const [column, text] of Object.entries(texts) as [StudentColumn, string][]) {
        const { value, reason } = readValue(column, text, orders.get(column) === "monthFirst");
        Object.assign(entry.fields, { [column]: value });
        if (reason) entry.problems.push({ column, reason });
      }
      entries.push(entry);
    }
  }

  const columns = headings.flatMap((text, at): ImportColumn | never[] => {
    const readAs = [...positions].find(([, places]) => places.includes(at))?.[0] ?? null;
    const heading = tidyCell(text.slice(0, LONGEST_CELL));
    return heading ? { heading, readAs, dates: (readAs && orders.get(readAs)) ?? undefined } : [];
  });
  return { columns, entries };
}

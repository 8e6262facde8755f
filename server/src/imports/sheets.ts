// A file's bytes as rows of text.
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { IMPORT_LIMITS } from "@field/core";
import Papa from "papaparse";
import { fileRefusal } from "./refusal";
import { readWorkbook } from "./workbook";

/** A row that is not empty. */
export interface SheetRow {
  line: number;
  cells: string[];
}

const ZIP_START = Buffer.from("PK\x03\x04");
/** Leaves room for titles, headings and totals. */
const MOST_FILLED_ROWS = IMPORT_LIMITS.rows * 1.1;
/** As many as a spreadsheet has. */
const MOST_LINES = 2 ** 20;
const MOST_COLUMNS = 200;

/** A row of rules or other marks counts as empty. */
const isFilled = (cells: string[]): boolean => cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));

function readCsv(bytes: Buffer): SheetRow[] {
  const text = legacyHookDecode(bytes, "utf-8");
  if (text.includes("\ufffd")) throw fileRefusal("not_a_spreadsheet");
  const rows: SheetRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text.replace(/\r\n?/g, "\n").trimEnd(), {
    // Fast mode would split the whole text before a limit can stop it.
    fastMode: false,
    step({ data, errors }) {
      line += 1;
      if (errors.some(({ type }) => type === "Quotes")) throw fileRefusal("unclosed_quote", { line });
      const cells = data.slice(0, MOST_COLUMNS);
      if (isFilled(cells)) rows.push({ line, cells });
      if (rows.length > MOST_FILLED_ROWS || line > MOST_LINES) throw fileRefusal("too_many_rows");
    },
  });
  return rows;
}

const textOf = (cell: unknown): string => String((cell instanceof Date ? cell.toJSON() : cell) ?? "");

/** A workbook's sheets, in order; a CSV file is one. */
export async function readSheets(bytes: Buffer): Promise<SheetRow[][]> {
  if (!bytes.subarray(0, ZIP_START.length).equals(ZIP_START)) return [readCsv(bytes)];
  return (await readWorkbook(bytes)).map(({ data }) =>
    data.flatMap((row, index) => {
      const cells = row.slice(0, MOST_COLUMNS).map(textOf);
      return isFilled(cells) ? { line: index + 1, cells } : [];
    }),
  );
}

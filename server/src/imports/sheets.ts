// A file's bytes as rows of text.
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { fileRefusal, MOST_FILLED_ROWS } from "./refusal";
import { readWorkbook } from "./workbook";

/** A row that is not empty. */
export interface SheetRow {
  line: number;
  cells: string[];
}

const ZIP_START = Buffer.from("PK\x03\x04");
/** As many as a spreadsheet has. */
const MOST_LINES = 2 ** 20;
const MOST_COLUMNS = 200;
/** Text is parsed this much at a time, so that a limit stops it before memory runs out. */
const CHUNK_LENGTH = 128 * 1024;

/** A row of rules or other marks counts as empty. */
const isFilled = (cells: string[]): boolean =>
  cells.some((cell) => cell !== "" && /[\p{L}\p{N}]/u.test(cell));

function readCsv(bytes: Buffer): SheetRow[] {
  const text = legacyHookDecode(bytes, "utf-8");
  if (text.includes("\ufffd")) throw fileRefusal("not_a_spreadsheet");
  if (text.split(/\r\n?|\n/, MOST_LINES + 2).length > MOST_LINES + 1) throw fileRefusal("too_many_rows");
  const rows: SheetRow[] = [];
  let line = 0;
  const config = {
    chunkSize: CHUNK_LENGTH,
    chunk({ data, errors }: Papa.ParseResult<string[]>): void {
      const broken = errors.find(({ type, row = 0 }) => type === "Quotes" && row < data.length);
      if (broken) throw fileRefusal("unclosed_quote", { line: line + (broken.row ?? 0) + 1 });
      // No row is as long as a chunk, unless a quotation mark has swallowed those after it.
      if (data.length === 0 && text.length > CHUNK_LENGTH)
        throw text.includes('"')
          ? fileRefusal("unclosed_quote", { line: line + 1 })
          : fileRefusal("not_a_spreadsheet");
      for (const row of data) {
        line += 1;
        const cells = row.slice(0, MOST_COLUMNS);
        if (isFilled(cells)) rows.push({ line, cells });
      }
      if (rows.length > MOST_FILLED_ROWS) throw fileRefusal("too_many_rows");
    },
  };
  Papa.parse(text.replace(/\r\n?/g, "\n").trimEnd(), config as Papa.ParseConfig);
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

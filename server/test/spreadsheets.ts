// Files as staff would send them.
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";

type Cell = string | number | Date | null | undefined;

const XMLNS = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function cellXml(cell: Cell, address: string) {
  if (cell == null || cell === "") return "";
  if (cell instanceof Date)
    return `<c r="${address}" s="1"><v>${cell.getTime() / 86_400_000 + 25569}</v></c>`;
  if (typeof cell === "number") return `<c r="${address}"><v>${cell}</v></c>`;
  const text = cell.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

const rowXml = (cells: Cell[], at: number) =>
  `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (at + 1))).join("")}</row>`;

/** Each sheet is rows of up to 26 cells, or the XML of its rows. */
export function workbookOf(...sheets: (Cell[][] | string)[]) {
  const each = (text: (number: number) => string) => sheets.map((_, at) => text(at + 1)).join("");
  const files = {
    "xl/workbook.xml": `<workbook ${XMLNS} xmlns:r="${RELATIONS}"><sheets>${each((n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="s${n}"/>`)}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${each((n) => `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    "xl/styles.xml": `<styleSheet ${XMLNS}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  for (const [at, rows] of sheets.entries()) {
    const data = typeof rows === "string" ? rows : rows.map(rowXml).join("");
    files[`xl/worksheets/sheet${at + 1}.xml`] =
      `<worksheet ${XMLNS}><sheetData>${data}</sheetData></worksheet>`;
  }
  const zipped = Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(zipped), { level: 1 }));
}

/** Rows as objects, whose keys are the headings. */
export function csvOf(rows: object[]) {
  return Buffer.from(Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] }));
}

export function rowsOf(csv: Buffer | string) {
  return Papa.parse<Record<string, string>>(csv.toString(), { header: true, skipEmptyLines: true }).data;
}

export function sendFile(staff, file: Buffer, query = {}) {
  const path = `/imports/students?${new URLSearchParams(query)}`;
  return staff.request("POST", path, file, { "content-type": "application/octet-stream" });
}

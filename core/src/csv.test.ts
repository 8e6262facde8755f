import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { csvFile, csvRows, unguardCell } from "./csv";

const cellsOf = (csv: string) =>
  Papa.parse<string[]>(csv, { delimiter: ",", newline: "\r\n", skipEmptyLines: true }).data;

test("a Hindi name with a comma is one cell, in a file that Excel reads as UTF-8", () => {
  const csv = csvFile(["नाम", "Change", "Note"], [["रामपुर, केंद्र 2", -2.5, null]]);
  expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv.slice(1)).toBe('नाम,Change,Note\r\n"रामपुर, केंद्र 2",-2.5,\r\n');
});

test.each(["=1+1", "+91 center", "-2", '@SUM("a")', "=1+1\nsecond line", " =1", "\t1", "＝1", "'=1"])(
  "%j is written behind an apostrophe, as a heading too",
  (text) => expect(cellsOf(csvFile([text], [[text]]))).toEqual([[`'${text}`], [`'${text}`]]),
);

test("other text is written as it is, and is quoted where a spreadsheet might split it", () => {
  expect(csvRows([["'Ali", "D'Souza", "a;=1"]])).toBe(`'Ali,D'Souza,"a;=1"\r\n`);
});

test("chunks join into the same file, and every cell reads back as it was", () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@ \t\r\n\",;aक1"), maxLength: 5 });
  const chunks = fc.array(fc.array(fc.tuple(text, text)));
  const property = fc.property(chunks, (parts) => {
    const csv = csvFile(["a", "b"]) + parts.map(csvRows).join("");
    expect(csv).toBe(csvFile(["a", "b"], parts.flat()));
    expect(cellsOf(csv).map((row) => row.map(unguardCell))).toEqual([["a", "b"], ...parts.flat()]);
  });
  fc.assert(property, { seed: 3 });
});

import { IMPORT_LIMITS, STUDENT_COLUMNS, STUDENT_HEADINGS } from "@field/core";
import { zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { csvOf, workbookOf } from "../../test/spreadsheets";
import { readEntries } from "./entries";

const HEADINGS = ["Name", "Gender", "Date of birth", "Grade", "Guardian"];
const LINES = [
  HEADINGS.join(),
  "Meena Rawat,F,2015-07-02,6,Suresh Rawat",
  "फ़ैज़ अली,M,2017-02-19,4,नसरीन बानो",
];
const CSV = LINES.join("\n");
const CHILDREN = [
  { name: "Meena Rawat", gender: "f", dob: "2015-07-02", grade: 6, guardianName: "Suresh Rawat" },
  { name: "फ़ैज़ अली".normalize(), gender: "m", dob: "2017-02-19", grade: 4, guardianName: "नसरीन बानो" },
];

const read = (file: Buffer | string) => readEntries(Buffer.from(file));
const childrenIn = async (file) => (await read(file)).entries.map(({ fields }) => fields);
const datesIn = (...dates) => read(csvOf(dates.map((DOB) => ({ Name: "Meena", DOB }))));

describe("gives the same children", () => {
  test.each(
    Object.entries({
      "a byte order mark and Windows line ends": `\ufeff${LINES.join("\r\n")}\r\n`,
      "mixed line ends": `${LINES[0]}\r${LINES[1]}\r\n${LINES[2]}\n`,
      "Excel's Unicode text": Buffer.from(`\ufeff${CSV.replaceAll(",", "\t")}`, "utf16le"),
      "semicolons under a title": `Class list\n\n${CSV.replaceAll(",", ";")}`,
      "spaces around values": CSV.replaceAll(",", " ,\u00a0"),
      "a title that holds headings' words": `School,GPS Rampur,Class,6\n${CSV}`,
      "empty, numbering and total rows": `${LINES[0]}\n1,2,3,4,5\n${LINES[1]}\n,,,,\n \n=====\n${LINES[2]}\nTotal,2,,10,`,
      "headings repeated for a second page": [LINES[0], LINES[1], LINES[0], LINES[2]].join("\n"),
      "the organisation's own numbers under ID": `ID,${LINES[0]}\n1,${LINES[1]}\n2,${LINES[2]}\n3,,,,,`,
      "other headings": CSV.replace(LINES[0], "NAME OF STUDENT*,Sex (M/F),D.O.B.,Std.,Father’s Name"),
      "Hindi headings": CSV.replace(LINES[0], "छात्र का नाम,लिंग,जन्मतिथि,कक्षा,पिता का नाम"),
      "headings in both languages": CSV.replace(
        LINES[0],
        "Name / नाम,Gender लिंग,Date of birth जन्म तिथि,कक्षा (Class),Father/Guardian",
      ),
      "a workbook's second sheet, with date cells": workbookOf(
        [["Read me"], ["Name", "Class"]],
        [
          [],
          [null, ...HEADINGS],
          [null, "Meena Rawat", "F", new Date("2015-07-02"), 6, "Suresh Rawat"],
          [null, "फ़ैज़ अली", "M", new Date("2017-02-19"), 4, "नसरीन बानो"],
        ],
      ),
    }),
  )("with %s", async (_, file) => {
    expect(await childrenIn(file)).toEqual(CHILDREN);
  });
});

test("a line is the sheet's own row number", async () => {
  const lines = async (file) => (await read(file)).entries.map(({ line }) => line);
  expect(await lines(`Title\n\n${LINES[0]}\n"Meena\nRawat",F,2015-07-02,6,Suresh\n\n${LINES[2]}`)).toEqual([
    4, 6,
  ]);
  expect(await lines(workbookOf([["Title"], [], HEADINGS, [], LINES[1].split(",")]))).toEqual([5]);
});

test.each(["en", "hi"])("every heading that an export has in %s is read as its column", async (language) => {
  const headings = STUDENT_COLUMNS.map((column) => STUDENT_HEADINGS[column][language]);
  const { columns } = await read(`${headings.join()}\n0a1b2c3d,Meena`);
  expect(columns.map(({ readAs }) => readAs)).toEqual(STUDENT_COLUMNS);
});

test("other columns are named as ignored, and their values are dropped", async () => {
  const row = {
    "S.No": 1,
    Name: "Meena",
    DOB: "2/7/2015",
    Aadhaar: "0000 1111 2222",
    "Mother Tongue": "Awadhi",
  };
  const { columns, entries } = await read(csvOf([row]));
  expect(columns.filter(({ readAs }) => !readAs).map(({ heading }) => heading)).toEqual([
    "S.No",
    "Aadhaar",
    "Mother Tongue",
  ]);
  expect(entries[0].fields).toEqual({ name: "Meena", dob: "2015-07-02" });
});

test("the guardian is the first filled of guardian, father and mother", async () => {
  const children = await childrenIn(
    "Name,DOB,Mother Name,Name (Father),Guardian\nAa,2/7/15,Rani,Raju,Dadi\nBb,2/7/15,Rani,Raju,\nNil,2/7/15,Rani,NA,-",
  );
  expect(children.map(({ name, guardianName }) => `${name} ${guardianName}`)).toEqual([
    "Aa Dadi",
    "Bb Raju",
    "Nil Rani",
  ]);
});

test.each([
  [
    "DOB",
    "dob",
    "2016-03-04",
    "4/3/2016|04-03-16|4.3.2016|4 Mar 2016|04-Mar-16|March 4, 2016|4th March 2016",
  ],
  ["DOB", "dob", "2016-03-04", "2016/3/4|४/३/२०१६|4 मार्च 2016|42433|04/03/2016 00:00|2016-03-04 00:00:00"],
  ["Class", "grade", 5, "5|5th|V|v|Vth|Class 5|Std. V|५|कक्षा-5|5वीं|5.0|5-A|5 B|V (B)|fifth|５"],
  ["Class", "grade", 2, "2nd|II|IInd|second"],
  ["Sex", "gender", "f", "F|female|GIRL|लड़की|महिला|2-Female"],
  ["Sex", "gender", "m", "m|Male|Boy|लडका|पुरुष"],
  ["Sex", "gender", "other", "Other|Transgender|अन्य"],
  [
    "Mobile No.",
    "guardianPhone",
    "9000012345",
    "+91 90000-12345|09000012345|9.000012345E+09|9000012345 / 9000054321",
  ],
  ["Consent", "consent", "yes", "Yes|y|हाँ|हां|TRUE"],
])("%s is read as %s %s", async (heading, column, value, spellings) => {
  const rows = spellings.split("|").map((text) => ({ Name: "Meena", DOB: "1/1/2016", [heading]: text }));
  const { entries } = await read(csvOf(rows));
  expect(entries.map(({ fields, problems }) => [fields[column], problems])).toEqual(
    rows.map(() => [value, []]),
  );
});

test.each([
  ["DOB", "invalid_date", "31/2/2016|2016|March 2016|13/13/2016|10 years|4/3/216"],
  ["Class", "grade_range", "LKG|5.5|5-6|about 5|A"],
  ["Sex", "unknown_gender", "1|म|X"],
  ["Consent", "unknown_consent", "pending"],
])("a %s that could mean anything is %s, and keeps its text", async (heading, reason, spellings) => {
  const texts = spellings.split("|");
  const { entries } = await read(
    csvOf(texts.map((text) => ({ Name: "Meena", DOB: "1/1/2016", [heading]: text }))),
  );
  expect(
    entries.map(({ fields, problems: [problem] }) => [fields[problem?.column], problem?.reason]),
  ).toEqual(texts.map((text) => [text, reason]));
});

test("a column that can only be month first is read so, and says it", async () => {
  const { columns, entries } = await datesIn("3/4/2016", "3/25/2016");
  expect(entries.map(({ fields }) => fields.dob)).toEqual(["2016-03-04", "2016-03-25"]);
  expect(columns[1].dates).toBe("monthFirst");
});

test("a date column that could be either follows the file's other one", async () => {
  const [child] = await childrenIn("Name,DOB,Assessed on\nMeena,3/25/2016,1/2/2026");
  expect(child.assessedOn).toBe("2026-01-02");
});

test("a column with both kinds of date is refused, with a line of each", async () => {
  await expect(datesIn("3/4/2016", "25/3/2016", "3/25/2016")).rejects.toMatchObject({
    code: "mixed_dates",
    details: { column: "dob", dayFirstLine: 3, monthFirstLine: 4 },
  });
});

test("dates that an American Excel has half converted are pointed out", async () => {
  const warning = async (date) =>
    (
      await read(
        workbookOf([
          ["Name", "DOB"],
          ["Meena", new Date(date)],
          ["Ravi", "25/3/2016"],
        ]),
      )
    ).columns[1].dates;
  expect(await warning("2016-04-03")).toBe("maybeSwapped");
  expect(await warning("2016-04-23")).toBeUndefined();
});

test("20,000 rows are read, and one more is refused", async () => {
  const file = (count) => `Title\nName,DOB\n${'"Meena ""M""\nRani","2/7/2015"\n'.repeat(count)}Total`;
  const { entries } = await read(file(20_000));
  expect([entries.length, entries.at(-1).line]).toEqual([20_000, 20_002]);
  expect(new Set(entries.map(({ fields }) => `${fields.name} ${fields.dob}`))).toEqual(
    new Set(['Meena "M" Rani 2015-07-02']),
  );
  await expect(read(file(20_001))).rejects.toMatchObject({ status: 413, code: "too_many_rows" });
});

/** As if the workbook's maker had lied about its size. */
function understated(workbook: Buffer) {
  const header = workbook.indexOf("xl/worksheets/sheet1.xml", workbook.indexOf("xl/styles.xml")) - 30;
  workbook.writeUInt32LE(100, header + 22);
  return workbook;
}
const HUGE = workbookOf(" ".repeat(41 * 2 ** 20));

test.each([
  ["an empty file", "", "no_headings"],
  ["a letter", "Dear Sir,\nPlease find the list attached.", "no_headings"],
  ["headings alone", LINES[0], "no_rows"],
  ["a list without birth dates", "Name,Class\nMeena,6", "missing_column"],
  ["an unclosed quotation mark", `${LINES[0]}\n"${LINES[1]}\n${LINES[2]}`, "unclosed_quote"],
  ["nothing but quotation marks", '"'.repeat(IMPORT_LIMITS.bytes), "unclosed_quote"],
  ["nothing but line ends", "\r".repeat(IMPORT_LIMITS.bytes), "too_many_rows"],
  ["one endless line", ",".repeat(IMPORT_LIMITS.bytes), "not_a_spreadsheet"],
  ["an old .xls workbook", Buffer.from("d0cf11e0a1b11ae10000", "hex"), "not_a_spreadsheet"],
  ["a PDF", Buffer.from("%PDF-1.7\n%\xe2\xe3\xcf\xd3\n", "latin1"), "not_a_spreadsheet"],
  ["a legacy code page", Buffer.from("Name,DOB\nD\x92Souza,2/7/2015", "latin1"), "not_a_spreadsheet"],
  [
    "another kind of archive",
    Buffer.from(zipSync({ "content.xml": Buffer.from("<a/>") })),
    "not_a_spreadsheet",
  ],
  ["half a workbook", workbookOf([HEADINGS]).subarray(0, 400), "not_a_spreadsheet"],
  ["a workbook that inflates hugely", HUGE, "workbook_too_large"],
  ["one that hides it", understated(Buffer.from(HUGE)), "workbook_too_large"],
  [
    "a value in a sheet's last cell",
    workbookOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    "workbook_too_large",
  ],
  ["a workbook of too many rows", workbookOf(Array(30_000).fill([1])), "too_many_rows"],
  ["a row that no sheet has", workbookOf('<row r="4000000000"/>'), "workbook_too_large"],
])("%s is refused with its cause", async (_, file, code) => {
  await expect(read(file)).rejects.toMatchObject({ code, details: { message: expect.any(String) } });
});

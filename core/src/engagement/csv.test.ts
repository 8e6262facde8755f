import Papa from "papaparse";
import { expect, test } from "vitest";
import { centerOf, tutor } from "../../test/engagement";
import { engagementCsv } from "./csv";

const words = {
  heading: (column) => column,
  total: "Total",
  archived: "Archived",
  remarks: ({ flags }) => flags,
  period: "All time",
  covers: "All centers",
  countedAt: "2026-10-12 09:30",
};
const rowsOf = (centers, by: "center" | "batch" = "center") =>
  Papa.parse<any>(engagementCsv(centers, by, words), { header: true }).data;

const falling = {
  present: 10,
  absent: 10,
  previous: { present: 15, absent: 5 },
  latest: { present: 10, absent: 10 },
};
const centers = [
  centerOf([{ counts: falling }, { title: "Tailoring", counts: { present: 10, completed: 4, dropped: 4 } }]),
  centerOf([], { name: "Gonda", archived: true }),
];

test("has a row for each center and a pooled total, each with its period and time", () => {
  const context = { period: "All time", covers: "All centers", countedAt: "2026-10-12 09:30" };
  expect(rowsOf(centers)).toMatchObject([
    {
      center: "Rampur",
      enrolled: "20",
      avgAttendancePct: "66.7",
      completionPct: "25",
      change: "-25",
      flags: "falling",
      ...context,
    },
    {
      center: "Gonda",
      enrolled: "0",
      avgAttendancePct: "—",
      completionPct: "—",
      flags: "Archived",
      ...context,
    },
    { center: "Total", enrolled: "20", avgAttendancePct: "66.7", present: "20", absent: "10", ...context },
  ]);
});

test("by batch, the rows add up to the same total", () => {
  expect(rowsOf(centers, "batch")).toMatchObject([
    {
      center: "Rampur",
      batch: "Digital basics",
      tutors: "Imran",
      start: "2026-08-01",
      avgAttendancePct: "50",
    },
    { center: "Rampur", batch: "Tailoring", avgAttendancePct: "100", completionPct: "66.7" },
    { center: "Total", batch: "", enrolled: "20", avgAttendancePct: "66.7" },
  ]);
});

test("a Hindi name with a comma is one cell, in a file that Excel reads as UTF-8", () => {
  const center = centerOf([], { name: "रामपुर, केंद्र 2" });
  const csv = engagementCsv([center], "center", words);
  expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv).toContain('\r\n"रामपुर, केंद्र 2",Sitapur,');
});

test.each(["=1+1", "+91 center", "-2", '@SUM("a")'])("the name %s stays text in a spreadsheet", (name) => {
  const [row] = rowsOf(
    [centerOf([{ title: name, tutors: [tutor(name, null)] }], { name, district: name })],
    "batch",
  );
  expect([row.center, row.district, row.batch, row.tutors]).toEqual(Array(4).fill(`'${name}`));
});

import Papa from "papaparse";
import { expect, test } from "vitest";
import { centerOf, tutor } from "../../test/engagement";
import { engagementCsv } from "./csv";
import { totalOf } from "./totals";

const words = {
  heading: (column) => column,
  total: "Total",
  archived: "Archived",
  isAllTime: false,
  batchName: ({ title }) => title,
  concerns: ({ flags }) => flags,
  period: "All time",
  covers: "All centers",
  countedAt: "2026-10-12 09:30",
};
const rowsOf = (centers, by: "center" | "batch" = "center") =>
  Papa.parse<any>(engagementCsv({ centers, total: totalOf(centers) }, by, words), {
    header: true,
    skipEmptyLines: true,
  }).data;

const fall = { previous: { present: 15, absent: 5 }, latest: { present: 12, absent: 8 } };
const falling = { present: 10, absent: 10, ...fall, recent: fall };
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
      change: "-15",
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

test("for all time, the only change is the recent one", () => {
  const [headings] = engagementCsv({ centers, total: totalOf(centers) }, "center", {
    ...words,
    isAllTime: true,
  }).split("\r\n");
  expect(headings).toContain("girls,recentPct,recentChange,slipping,flags");
});

test.each(["=1+1", "+91 center", "-2", '@SUM("a")'])("the name %s stays text in a spreadsheet", (name) => {
  const [row] = rowsOf(
    [centerOf([{ title: name, tutors: [tutor(name, null)] }], { name, district: name })],
    "batch",
  );
  expect([row.center, row.district, row.batch, row.tutors]).toEqual(Array(4).fill(`'${name}`));
});

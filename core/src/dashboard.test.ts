import { expect, test } from "vitest";
import { trendOver, trendRange } from "./dashboard";

test.each([
  ["2026-01-07", "2026-01-07", "day", 1, "2026-01-07", "2026-01-07"],
  ["2026-01-05", "2026-01-11", "day", 7, "2026-01-05", "2026-01-11"],
  ["2026-01-11", "2026-01-25", "week", 3, "2026-01-05", "2026-01-19"],
  ["2026-01-05", "2026-07-05", "week", 26, "2026-01-05", "2026-06-29"],
  ["2026-01-05", "2026-07-06", "month", 7, "2026-01-01", "2026-07-01"],
  ["2024-01-31", "2026-12-01", "month", 36, "2024-01-01", "2026-12-01"],
  ["2024-01-31", "2027-01-01", "year", 4, "2024-01-01", "2027-01-01"],
])("%s to %s is drawn by %s, in %i points", (from, to, step, count, first, last) => {
  const trend = trendOver({ from, to });
  expect([trend.step, trend.starts.length, trend.starts[0], trend.starts.at(-1)]).toEqual([
    step,
    count,
    first,
    last,
  ]);
});

const OPEN = { from: null, to: null };
const WORK = ["2026-11-02", "2026-12-01"];

test.each([
  ["with no records, four weeks", OPEN, [], "2026-12-10", "2027-01-06"],
  ["from the first record to today", OPEN, WORK, "2026-11-02", "2027-01-06"],
  ["on to a mark made for tomorrow", OPEN, [...WORK, "2027-01-07"], "2026-11-02", "2027-01-07"],
  ["no mistyped year", OPEN, ["1926-11-02", "1926-11-03", ...WORK, "2199-01-01"], "2026-11-02", "2027-01-06"],
  ["not even when it is the only record", OPEN, ["1926-11-02"], "2026-12-10", "2027-01-06"],
  [
    "the work of a school that closed long ago",
    OPEN,
    ["2023-02-01", "2023-03-01"],
    "2023-02-01",
    "2027-01-06",
  ],
  ["a past range as asked", { from: "2026-10-01", to: "2026-12-31" }, WORK, "2026-10-01", "2026-12-31"],
  ["a running range up to today", { from: "2027-01-01", to: "2027-03-31" }, [], "2027-01-01", "2027-01-06"],
  ["a future range's first day", { from: "2027-04-01", to: null }, [], "2027-04-01", "2027-04-01"],
])("a trend covers: %s", (_name, asked, recorded, from, to) => {
  expect(trendRange(asked, recorded, "2027-01-06")).toEqual({ from, to });
});

import { expect, test } from "vitest";
import { comparedRanges, rangeOfPeriod, trendMondays } from "./periods";

const range = (from, to) => ({ from, to });

test.each([
  ["last_week", "2026-10-12", range("2026-10-05", "2026-10-11")],
  ["last_week", "2026-10-11", range("2026-09-28", "2026-10-04")],
  ["last_30_days", "2026-03-01", range("2026-01-31", "2026-03-01")],
  ["this_quarter", "2026-12-31", range("2026-10-01", "2026-12-31")],
  ["this_quarter", "2027-01-01", range("2027-01-01", "2027-03-31")],
  ["last_quarter", "2027-03-31", range("2026-10-01", "2026-12-31")],
  ["last_quarter", "2028-04-01", range("2028-01-01", "2028-03-31")],
  ["all_time", "2026-10-12", null],
] as const)("%s on %s", (period, today, expected) => {
  expect(rangeOfPeriod(period, today)).toEqual(expected);
});

test.each([
  [range("2026-10-05", "2026-10-11"), range("2026-09-28", "2026-10-04")],
  [range("2026-10-05", "2026-10-05"), range("2026-10-04", "2026-10-04")],
  [range("2026-07-01", "2026-09-30"), range("2026-04-01", "2026-06-30")],
  [range("2028-03-01", "2028-03-31"), range("2028-02-01", "2028-02-29")],
  [range("2026-03-01", "2026-03-30"), range("2026-01-30", "2026-02-28")],
])("%o is compared with %o", (latest, previous) => {
  expect(comparedRanges(latest, "2028-10-12")).toEqual({ latest, previous });
});

test("all time compares the last four weeks with the four before, also when they are a whole February", () => {
  expect(comparedRanges(null, "2027-02-28")).toEqual({
    latest: range("2027-02-01", "2027-02-28"),
    previous: range("2027-01-04", "2027-01-31"),
  });
});

test("the trend is 13 Mondays, up to the period's end or today", () => {
  const ends = (mondays) => [mondays.length, mondays[0], mondays.at(-1)];
  expect(ends(trendMondays(null, "2026-10-11"))).toEqual([13, "2026-07-13", "2026-10-05"]);
  expect(ends(trendMondays(range("2026-10-01", "2026-12-31"), "2026-10-12"))).toEqual([
    13,
    "2026-07-20",
    "2026-10-12",
  ]);
  expect(ends(trendMondays(range("2026-07-01", "2026-09-30"), "2026-10-12"))).toEqual([
    13,
    "2026-07-06",
    "2026-09-28",
  ]);
});

import { expect, test } from "vitest";
import { trendOver } from "./dashboard";

test.each([
  ["2026-01-07", "2026-01-07", "week", 1, "2026-01-05", "2026-01-05"],
  ["2026-01-11", "2026-01-12", "week", 2, "2026-01-05", "2026-01-12"],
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

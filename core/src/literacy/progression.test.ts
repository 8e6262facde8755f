import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { assessed, day, levels } from "../../test/literacy";
import { ladderOf, stepBefore, stepsOf, termOn } from "./progression";

const directions = (assessments) => stepsOf(assessments, levels).map(({ direction }) => direction);

describe("steps", () => {
  test("each level assessment is compared with the one just before it", () => {
    const orders = [1, 3, 2, 2, 3];
    const history = orders.map((order, at) => assessed("asha", order, day(at - 10)));
    expect(directions(history)).toEqual([null, "up", "down", "same", "up"]);
  });

  test("a second baseline is a level assessment, so a fall is flagged", () => {
    const history = [
      assessed("asha", 2, day(-3), { type: "baseline" }),
      assessed("asha", 3, day(-2)),
      assessed("asha", 1, day(-1), { type: "baseline" }),
    ];
    expect(directions(history)).toEqual([null, "up", "down"]);
    expect(stepsOf(history, levels).map(({ type }) => type)).toEqual(["baseline", "level", "level"]);
  });

  test("correcting the first of a day's two assessments leaves it first", () => {
    const word = assessed("asha", 3, day(0), { score: 40, updatedAt: `${day(0)}T12:00:00.000Z` });
    const letter = assessed("asha", 2, day(0), { createdAt: `${day(0)}T07:00:00.000Z` });
    const steps = stepsOf([letter, word], levels);
    expect(steps.at(-1)).toMatchObject({ assessment: letter, direction: "down" });
    expect(stepBefore(word, steps)).toBeUndefined();
    expect(stepBefore(letter, steps).assessment).toBe(word);
  });

  test("a baseline that is corrected later stays before the same day's test", () => {
    const test = assessed("asha", 3, day(0));
    const baseline = assessed("asha", 1, day(0), { type: "baseline", createdAt: `${day(0)}T12:00:00.000Z` });
    const steps = stepsOf([test, baseline], levels);
    expect(steps.map(({ direction }) => direction)).toEqual([null, "up"]);
    expect(stepBefore(baseline, steps)).toBeUndefined();
    expect(stepBefore(test, steps).assessment).toBe(baseline);
  });

  test("other students and the other subject are never the previous one", () => {
    const history = [
      assessed("asha", 1, day(-3)),
      assessed("ravi", 2, day(-2)),
      assessed("asha", 3, day(-1), { subject: "numeracy" }),
    ];
    expect(directions(history)).toEqual([null, null, null]);
  });

  test("they go by the date assessed, then the time first saved, in whatever order rows arrive", () => {
    const history = [
      assessed("asha", 2, day(-9), { createdAt: `${day(0)}T12:00:00.000Z` }),
      assessed("asha", 3, day(0), { createdAt: `${day(0)}T07:00:00.000Z` }),
      assessed("asha", 1, day(0), { createdAt: `${day(0)}T08:00:00.000Z` }),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(history, { minLength: 3 }), (rows) => {
        expect(directions(rows)).toEqual([null, "up", "down"]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

test("an archived level stays on the ladder only while it is in use", () => {
  const some = levels.map((level) => ({ ...level, archived: level.order > 1 })).reverse();
  expect(ladderOf(some, "literacy", ["literacy3"]).map(({ order }) => order)).toEqual([1, 3]);
});

describe("this term", () => {
  const cohort = (startDate, endDate, archived = false): any => ({
    id: startDate,
    startDate,
    endDate,
    archived,
  });

  test.each([
    ["2027-03-31", "2026-04-01", "2027-03-31"],
    ["2027-04-01", "2027-04-01", "2028-03-31"],
  ])("with no cohort, %s is in the school year from %s", (today, from, to) => {
    expect(termOn(today, [cohort("2025-01-01", "2025-12-31")])).toEqual({ from, to });
  });

  test("is the running cohort that began last, up to its last day", () => {
    const cohorts = [
      cohort("2026-04-01", "2027-03-31"),
      cohort("2026-07-01", "2026-10-20"),
      cohort("2026-09-01", "2026-12-31", true),
      cohort("2026-10-22", "2026-12-31"),
    ];
    expect(termOn("2026-10-20", cohorts)).toEqual({ from: "2026-07-01", to: "2026-10-20" });
    expect(termOn("2026-10-21", cohorts)).toEqual({ from: "2026-04-01", to: "2027-03-31" });
  });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { attendancePct, completionPct, countMarks, percent } from "./formulas";

test("attendance leaves excused days out", () => {
  const marks = ["present", "present", "present", "absent", "excused"].map((status) => ({ status }));
  expect(attendancePct(countMarks(marks))).toBe(75);
});

test("completion leaves dropped enrolments out of the divisor", () => {
  expect(completionPct({ enrolled: 4, completed: 2, dropped: 1 })).toBe(66.7);
});

test("a divisor of 0 gives no figure, and a part of 0 gives 0", () => {
  expect(completionPct({ enrolled: 2, completed: 0, dropped: 2 })).toBeNull();
  expect(attendancePct({ present: 0, absent: 0 })).toBeNull();
  expect(attendancePct({ present: 0, absent: 3 })).toBe(0);
});

test.each([
  [1, 16, 6.3],
  [23, 80, 28.8],
  [201, 400, 50.3],
  [1999, 2000, 100],
])("%i of %i rounds half up to %d", (part, whole, expected) => {
  expect(percent(part, whole)).toBe(expected);
});

test("a percentage is the nearest tenth, in exact arithmetic", () => {
  fc.assert(
    fc.property(fc.nat(1e8), fc.integer({ min: 1, max: 1e8 }), (part, rest) => {
      const whole = BigInt(part + rest);
      const twiceError =
        2n * (BigInt(Math.round(percent(part, part + rest) * 10)) * whole - 1000n * BigInt(part));
      expect(twiceError > -whole && twiceError <= whole).toBe(true);
    }),
    { seed: 1 },
  );
});

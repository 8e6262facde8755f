// Holds what the phone makes of a reply equal to a naive count. The screens' own test draws fewer cases.
import {
  addDays,
  changeInPoints,
  NAMED_PERIODS,
  overviewOf,
  rangeOfPeriod,
  startOfDay,
  weeklyPct,
} from "@field/core";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { IST } from "../../test/district";
import {
  naiveAttendance,
  naiveChange,
  naiveCompletion,
  naiveCounts,
  naiveFlags,
} from "../../test/naive-engagement";
import { writeRandomProgram } from "../../test/random-program";
import { startTestServer } from "../../test/server";

const TODAY = "2026-10-17";

let server;
let now = startOfDay(TODAY, IST);
beforeAll(async () => void (server = await startTestServer({ context: { now: () => (now += 1) } })));
afterAll(() => server.close());

const day = fc.integer({ min: -240, max: 30 }).map((offset) => addDays(TODAY, offset));
const period = fc.oneof(
  fc.constantFrom(...NAMED_PERIODS).map((name) => rangeOfPeriod(name, TODAY)),
  fc.tuple(day, day).map((days) => ({ from: days.sort()[0], to: days[1] })),
);

test("totals, subtotals, change, flags, finished batches and slipping counts, for any class and period", async () => {
  const met = new Set();
  for (const seed of [1, 2, 3, 4]) {
    const { coordinator, programId, classes, rows } = await writeRandomProgram(server.admin, seed);
    const property = fc.asyncProperty(
      fc.option(fc.constantFrom(...classes), { freq: 3 }),
      period,
      async (skillClass, range) => {
        const entries = await coordinator.get("/engagement", {
          programId,
          classId: skillClass?.id,
          ...range,
        });
        const overview = overviewOf(entries, { hideIdle: Boolean(skillClass) });
        const batchesAt = (centers) =>
          rows.batches.filter(
            ({ classId, centerId }) =>
              centers.some(({ id }) => id === centerId) && classId === (skillClass?.id ?? classId),
          );
        function expectNaive(figures, batches) {
          const { weeks, ...counts } = naiveCounts(rows, batches, range, TODAY);
          expect(figures).toMatchObject({
            ...counts,
            avgAttendancePct: naiveAttendance(counts),
            completionPct: naiveCompletion(counts),
          });
          expect(changeInPoints(figures)).toEqual(naiveChange(counts));
          return weeks;
        }

        const { present, absent } = expectNaive(overview.total, batchesAt(rows.centers));
        expect(weeklyPct(entries)).toEqual(
          present.map((count, week) => naiveAttendance({ present: count, absent: absent[week] })),
        );
        for (const { name, total } of overview.districts)
          expectNaive(total, batchesAt(rows.centers.filter(({ district }) => district === name)));
        for (const center of entries) {
          const batches = batchesAt([{ id: center.centerId }]);
          expectNaive(center, batches);
          expect(center.flags).toEqual(naiveFlags(rows, batches, TODAY));
          expect(overview.toCall.includes(center)).toBe(center.flags.length > 0);
          for (const batch of center.batches) {
            const own = batches.filter(({ id }) => id === batch.batchId);
            expectNaive(batch, own);
            expect(batch.flags).toEqual(naiveFlags(rows, own, TODAY));
          }
          center.flags.forEach((flag) => met.add(flag));
          if (center.slipping > 0) met.add("slipping");
          if (!overview.centers.includes(center)) {
            expect(center.enrolled + center.present + center.absent + center.slipping).toBe(0);
            if (center.previous.present > 0) met.add("a center that ran the class only before");
          }
        }
      },
    );
    await fc.assert(property, { seed, numRuns: 20, endOnFailure: true });
  }
  expect([...met].sort()).toEqual([
    "a center that ran the class only before",
    "falling",
    "low_attendance",
    "no_tutor",
    "not_marked",
    "not_synced",
    "open_statuses",
    "slipping",
  ]);
});
